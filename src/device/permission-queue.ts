let last: Promise<unknown> = Promise.resolve();

/**
 * Asks for a permission once earlier questions are answered. Android refuses, unseen, one that
 * comes while another is on screen, and a guard's first start asks for alerts and the camera.
 */
export function askInTurn<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
  const answer = last.then(ask);
  last = answer.catch(() => undefined);
  return answer;
}
