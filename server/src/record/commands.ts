import { Refusal } from "@/domain/api/refusal";
import { countOf } from "@/domain/common/text";
import type { Verification } from "@/domain/record/types";
import { verificationText } from "@/domain/record/wording";
import type { Context } from "@/server/src/platform/context";
import { StartupError } from "@/server/src/platform/startup-error";
import type { OperatorCommand } from "@/server/src/platform/subject";
import { verifyRecord } from "./verify";

async function verifyWhole(
  ctx: Context,
  communityId: string,
  head?: string,
): Promise<Verification> {
  try {
    let step = await verifyRecord(ctx, { communityId, head });
    while (step.nextCursor) {
      step = await verifyRecord(ctx, { communityId, head, cursor: step.nextCursor });
    }
    return step;
  } catch (error) {
    throw error instanceof Refusal ? new StartupError(error.message) : error;
  }
}

export const verifyCommand: OperatorCommand = {
  name: "verify-record",
  usage: "[<community id> [<chain head of an export>]]",
  summary: "Check the security record of one community, or of all, for tampering",
  async run(ctx, [chosen, head], print) {
    const all = await ctx.db.selectFrom("communities").select("id").orderBy("id").execute();
    const communities = all.filter(({ id }) => !chosen || id === chosen.toLowerCase());
    if (chosen && communities.length === 0) throw new StartupError("No community has that id.");

    const findings: string[] = [];
    for (const { id } of communities) {
      const result = await verifyWhole(ctx, id, head);
      const { title, body } = verificationText(result, "UTC");
      const line = `${id}: ${title}. ${body}`;
      if (result.tampering) findings.push(line);
      else print(line);
    }
    if (findings.length > 0) throw new StartupError(findings.join("\n"));
    print(`${countOf(communities.length, "record")} verified.`);
  },
};
