import { randomInt, randomUUID } from "node:crypto";
import {
  checkTextable,
  CODE_LIMITS,
  CODES,
  isCodeLive,
  spentCode,
  wrongCode,
} from "@/domain/accounts/codes";
import { countGuess } from "@/domain/accounts/passwords";
import { ACCESS_TOKEN_MS, mayTrade, SIGN_IN_MS } from "@/domain/accounts/sign-ins";
import type { SignedIn, SignInOptions, Tokens } from "@/domain/accounts/types";
import { notSignedIn } from "@/domain/api/refusal";
import { later, MINUTE, toInstant } from "@/domain/common/time";
import { checkLimit, type Context, newId, spend, where } from "./context";
import type { Account, Challenge, SignIn } from "./state";

export const SIGN_IN_OPTIONS: SignInOptions = {
  phoneSignIn: true,
  phoneCountries: [
    { code: "NG", name: "Nigeria", callingCode: "+234" },
    { code: "GB", name: "United Kingdom", callingCode: "+44" },
  ],
};

export function liveSignIns({ state, now }: Context): SignIn[] {
  return state.signIns.filter(({ expiresAt }) => expiresAt > now);
}

export function signInWith(ctx: Context, accessToken = ""): SignIn | undefined {
  const token = ctx.state.accessTokens.get(accessToken);
  return liveSignIns(ctx).find(({ id }) => id === token?.signInId && token.expiresAt > ctx.now);
}

export function endSignIns({ state }: Context, which: Partial<SignIn>, keptId?: string): void {
  const ending = where(state.signIns, which);
  state.signIns = state.signIns.filter((one) => one.id === keptId || !ending.includes(one));
}

function issueTokens({ state, now }: Context, signInId: string, parentId: string | null): Tokens {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  state.accessTokens.set(tokens.accessToken, { signInId, expiresAt: later(now, ACCESS_TOKEN_MS) });
  state.refreshTokens.set(tokens.refreshToken, { signInId, parentId });
  return tokens;
}

export function startSignIn(ctx: Context, account: Account, deviceSecret?: string): SignedIn {
  const id = newId(ctx);
  ctx.state.signIns.push({
    id,
    userId: account.user.id,
    createdAt: toInstant(ctx.now),
    lastActiveAt: toInstant(ctx.now),
    expiresAt: later(ctx.now, SIGN_IN_MS),
    lastTraded: null,
  });
  if (deviceSecret) account.deviceSecrets.push(deviceSecret);
  return { ...issueTokens(ctx, id, null), user: account.user };
}

export function trade(ctx: Context, refreshToken: string): Tokens {
  const token = ctx.state.refreshTokens.get(refreshToken);
  const signIn = liveSignIns(ctx).find(({ id }) => id === token?.signInId);
  if (!token || !signIn) throw notSignedIn();
  if (!mayTrade({ ...token, id: refreshToken }, signIn.lastTraded)) {
    endSignIns(ctx, { id: signIn.id });
    throw notSignedIn();
  }
  Object.assign(signIn, { lastTraded: refreshToken, lastActiveAt: toInstant(ctx.now) });
  return issueTokens(ctx, signIn.id, refreshToken);
}

export function guessPassword(
  { state, now }: Context,
  guesser: string,
  account: Account | undefined,
  password: string | undefined,
): account is Account {
  const earlier = state.guesses.get(guesser) ?? { count: 0, lastAt: now };
  state.guesses.set(guesser, countGuess(earlier, now));
  if (!account || account.password !== password) return false;
  state.guesses.delete(guesser);
  return true;
}

export function sendCode(
  ctx: Context,
  wanted: Pick<Challenge, "purpose" | "owner" | "recipient" | "firstPassword">,
): string {
  const { purpose, owner, recipient } = wanted;
  const { by, digits, minutes } = CODES[purpose];
  if (by === "phone") checkTextable(SIGN_IN_OPTIONS, recipient);
  const limits = [CODE_LIMITS.sent, CODE_LIMITS.spacing];
  for (const limit of limits) checkLimit(ctx, limit, recipient);
  for (const limit of limits) spend(ctx, limit, recipient);

  const id = newId(ctx);
  const code = String(randomInt(10 ** digits)).padStart(digits, "0");
  dropCodes(ctx, { purpose, owner });
  const expiresAt = later(ctx.now, minutes * MINUTE);
  ctx.state.challenges.push({ ...wanted, id, code, tries: 0, expiresAt });
  ctx.state.messages.push({ to: recipient, text: code });
  return id;
}

export function tryCode(ctx: Context, which: Partial<Challenge>, code: string): Challenge {
  const [challenge] = where(ctx.state.challenges, which);
  if (!challenge || !isCodeLive(challenge, ctx.now)) throw spentCode();
  checkLimit(ctx, CODE_LIMITS.tried, challenge.recipient);
  challenge.tries++;
  if (challenge.code === code) return challenge;
  spend(ctx, CODE_LIMITS.tried, challenge.recipient);
  throw wrongCode();
}

export function dropCodes({ state }: Context, which: Partial<Challenge>): void {
  const spent = where(state.challenges, which);
  state.challenges = state.challenges.filter((challenge) => !spent.includes(challenge));
}
