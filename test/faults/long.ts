import { MINUTE } from "@/domain/common/time";
import { runTrial } from "./trial";

const stop = new AbortController();
process.on("SIGINT", () => stop.abort()).on("SIGTERM", () => stop.abort());
// Under the two hours after which confirmed walk-ins would begin to expire.
setTimeout(() => stop.abort(), 90 * MINUTE);

const { problems, ...figures } = await runTrial({
  kills: 100,
  writes: 100_000,
  signal: stop.signal,
  onKill: (kills, writes) => console.log(`${kills} kills, ${writes} writes`),
});

console.table({ ...figures, problems: problems.length, seconds: Math.round(process.uptime()) });
for (const problem of problems.slice(0, 50)) console.error(problem);
process.exit(problems.length > 0 ? 1 : 0);
