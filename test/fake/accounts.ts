import { randomUUID } from "node:crypto";
import { spentCode } from "@/domain/accounts/codes";
import {
  commonPassword,
  newPassword,
  wrongCredentials,
  wrongPassword,
} from "@/domain/accounts/passwords";
import { changeProfile, DOWNLOADS, EMPTY_PROFILE } from "@/domain/accounts/profile";
import { keepsSignInPhone, proofRefusal } from "@/domain/accounts/reset";
import type { accountRoutes } from "@/domain/accounts/routes";
import { contactTaken, describeDevice, unconfirmedEmail } from "@/domain/accounts/sign-ins";
import type { ContactKind, DeviceSignIn, User } from "@/domain/accounts/types";
import { readInput, requirePhone } from "@/domain/api/input";
import { Refusal } from "@/domain/api/refusal";
import type { Done } from "@/domain/api/route";
import { fields } from "@/domain/common/fields";
import { toInstant } from "@/domain/common/time";
import { DEFAULT_MAIL_KINDS } from "@/domain/requests/mail";
import { endAllMemberships, ownMemberships } from "./communities";
import {
  byId,
  type CallerContext,
  type Context,
  type Handlers,
  newId,
  pageOf,
  spend,
  where,
} from "./context";
import { shown } from "./pass-store";
import { accountOf, userOf } from "./people";
import { regularsWhere } from "./regulars";
import {
  dropCodes,
  endSignIns,
  guessPassword,
  liveSignIns,
  sendCode,
  SIGN_IN_OPTIONS,
  startSignIn,
  trade,
  tryCode,
} from "./sign-ins";
import type { Account } from "./state";

/** Stands in for the server's dictionary. */
const COMMON_PASSWORDS = ["password1234", "123456789012"];

function uncommon(password: string): string {
  if (COMMON_PASSWORDS.includes(password)) throw commonPassword();
  return password;
}

function accountsAt({ state }: Context, contact: string): Account[] {
  return state.accounts.filter(({ user }) =>
    [user.signInEmail, user.signInPhone].includes(contact),
  );
}

/** Whoever confirmed an address holds it, before an account that only named it. */
function accountAt(ctx: Context, contact: string): Account | undefined {
  const named = accountsAt(ctx, contact);
  return named.find(({ user }) => user.signInEmailConfirmed) ?? named[0];
}

function createAccount(ctx: Context, identity: Partial<User>, password: string | null): Account {
  const user: User = {
    ...EMPTY_PROFILE,
    id: newId(ctx),
    authUid: randomUUID(),
    signInEmail: null,
    signInEmailConfirmed: false,
    signInPhone: null,
    createdAt: toInstant(ctx.now),
    deletionRequestedAt: null,
    ...identity,
  };
  const account = { user, password, deviceSecrets: [], mailKinds: DEFAULT_MAIL_KINDS };
  ctx.state.accounts.push(account);
  return account;
}

function ownAccount(ctx: CallerContext, password: string | undefined, path = "password"): Account {
  const account = accountOf(ctx, ctx.userId);
  if (!guessPassword(ctx, ctx.signInId, account, password)) throw wrongPassword(path);
  return account;
}

function offer(
  ctx: CallerContext,
  kind: ContactKind,
  recipient: string,
  firstPassword?: string,
): Done {
  sendCode(ctx, { purpose: `confirm_${kind}`, owner: ctx.userId, recipient, firstPassword });
  return {};
}

function confirm(ctx: CallerContext, kind: ContactKind, code: string): User {
  const account = accountOf(ctx, ctx.userId);
  const challenge = tryCode(ctx, { purpose: `confirm_${kind}`, owner: ctx.userId }, code);
  const { id, recipient, firstPassword = null } = challenge;
  const holder = accountAt(ctx, recipient) ?? account;
  const isProven = kind === "phone" || holder.user.signInEmailConfirmed;
  if (holder !== account && isProven) throw contactTaken(kind);
  dropCodes(ctx, { id });
  account.password ??= firstPassword;
  return Object.assign(
    account.user,
    kind === "email"
      ? { signInEmail: recipient, signInEmailConfirmed: true }
      : { signInPhone: recipient },
  );
}

function devicesOf(ctx: CallerContext): DeviceSignIn[] {
  return where(liveSignIns(ctx), { userId: ctx.userId })
    .reverse()
    .map(({ id, createdAt, lastActiveAt }) => ({
      id,
      device: describeDevice(""),
      current: id === ctx.signInId,
      createdAt,
      lastActiveAt,
    }));
}

function endOtherSignIns(ctx: CallerContext): Done {
  endSignIns(ctx, { userId: ctx.userId }, ctx.signInId);
  return {};
}

const me = (ctx: CallerContext): User => userOf(ctx, ctx.userId);

export const accounts: Handlers<typeof accountRoutes> = {
  getSignInOptions: () => SIGN_IN_OPTIONS,
  signUp(ctx, { email, password, deviceSecret }) {
    if (accountAt(ctx, email)) throw contactTaken("email");
    const account = createAccount(ctx, { signInEmail: email }, uncommon(password));
    try {
      sendCode(ctx, { purpose: "confirm_email", owner: account.user.id, recipient: email });
    } catch (error) {
      // A limit on codes doesn't hold up the account.
      if (!(error instanceof Refusal)) throw error;
    }
    return startSignIn(ctx, account, deviceSecret);
  },
  signIn(ctx, { email, password, deviceSecret = "" }) {
    const account = where(accountsAt(ctx, email), { password })[0] ?? accountAt(ctx, email);
    const guesser = account?.deviceSecrets.includes(deviceSecret) ? email + deviceSecret : email;
    if (!guessPassword(ctx, guesser, account, password)) throw wrongCredentials();
    return startSignIn(ctx, account, deviceSecret);
  },
  requestPhoneCode(ctx, { phone }) {
    const recipient = requirePhone(phone, null, "phone");
    return { challengeId: sendCode(ctx, { purpose: "sign_in", owner: recipient, recipient }) };
  },
  verifyPhoneCode(ctx, { challengeId: id, code, deviceSecret }) {
    const { recipient } = tryCode(ctx, { purpose: "sign_in", id }, code);
    dropCodes(ctx, { id });
    const account =
      accountAt(ctx, recipient) ?? createAccount(ctx, { signInPhone: recipient }, null);
    return startSignIn(ctx, account, deviceSecret);
  },
  requestPasswordReset(ctx, { email }) {
    sendCode(ctx, { purpose: "reset", owner: email, recipient: email });
    // An address with no account meets the same limits, and gets no mail.
    if (!accountAt(ctx, email)) ctx.state.messages.pop();
    return {};
  },
  resetPassword(ctx, input) {
    const password = uncommon(input.password);
    const { id } = tryCode(ctx, { purpose: "reset", owner: input.email }, input.code);
    const account = accountAt(ctx, input.email);
    if (!account) throw spentCode();
    const { user } = account;
    const disowned = input.newAccount && !user.signInEmailConfirmed;
    const refusal = disowned ? null : proofRefusal(user, input);
    if (refusal) throw refusal;

    dropCodes(ctx, { id });
    ctx.state.guesses.delete(input.email);
    if (disowned) {
      const identity = { signInEmail: input.email, signInEmailConfirmed: true };
      return startSignIn(ctx, createAccount(ctx, identity, password), input.deviceSecret);
    }
    endSignIns(ctx, { userId: user.id });
    if (!keepsSignInPhone(user)) user.signInPhone = null;
    user.signInEmailConfirmed = true;
    Object.assign(account, { password, deviceSecrets: [] });
    return startSignIn(ctx, account, input.deviceSecret);
  },
  refresh: (ctx, { refreshToken }) => trade(ctx, refreshToken),
  signOut(ctx) {
    endSignIns(ctx, { id: ctx.signInId });
    return {};
  },
  changePassword(ctx, { currentPassword, password }) {
    const account = ownAccount(ctx, currentPassword, "currentPassword");
    account.password = uncommon(password);
    dropCodes(ctx, { purpose: "reset", owner: account.user.signInEmail! });
    return endOtherSignIns(ctx);
  },
  resendEmailCode: (ctx) => offer(ctx, "email", unconfirmedEmail(me(ctx))),
  offerEmail(ctx, { email, password }) {
    if (me(ctx).signInEmail) ownAccount(ctx, password);
    else uncommon(readInput(fields({ password: newPassword() }), { password }, {}).password);
    return offer(ctx, "email", email, password);
  },
  confirmEmail: (ctx, { code }) => confirm(ctx, "email", code),
  offerPhone(ctx, { phone, password }) {
    const recipient = requirePhone(phone, null, "phone");
    if (me(ctx).signInEmail) ownAccount(ctx, password);
    return offer(ctx, "phone", recipient);
  },
  confirmPhone: (ctx, { code }) => confirm(ctx, "phone", code),
  removePhone(ctx, { password }) {
    const { user } = ownAccount(ctx, password);
    endOtherSignIns(ctx);
    return Object.assign(user, { signInPhone: null });
  },
  getMe: me,
  updateMe: (ctx, changes) => Object.assign(me(ctx), changeProfile(me(ctx), changes)),
  listSignIns: (ctx, { cursor }) => pageOf(devicesOf(ctx), cursor),
  endSignIn(ctx, { signInId }) {
    endSignIns(ctx, { id: byId(devicesOf(ctx), signInId, "sign-in").id });
    return {};
  },
  endOtherSignIns,
  downloadMyData(ctx) {
    const { state, userId } = ctx;
    spend(ctx, DOWNLOADS, userId);
    return JSON.stringify({
      exportedAt: ctx.now,
      user: me(ctx),
      mailChoices: { kinds: accountOf(ctx, userId).mailKinds },
      signIns: devicesOf(ctx),
      memberships: ownMemberships(ctx),
      passes: where(state.passes, { hostUserId: userId }).map((pass) => shown(ctx, pass)),
      regulars: regularsWhere(ctx, { hostUserId: userId }),
      notifications: where(state.notifications, { userId }).reverse(),
    });
  },
  requestDeletion(ctx) {
    endSignIns(ctx, { userId: ctx.userId });
    endAllMemberships(ctx);
    return { deletionRequestedAt: (me(ctx).deletionRequestedAt ??= toInstant(ctx.now)) };
  },
  keepAccount: (ctx) => Object.assign(me(ctx), { deletionRequestedAt: null }),
};
