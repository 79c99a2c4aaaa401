import { PASSWORD, signUp } from "@/test/support/estate";
import { codeIn } from "../../accounts/support";
import { dismiss, enter, fill, inJacaranda, press, type Tour, type World } from "../tour";

const EMAIL = "nia@example.com";
const PHONE = "+447400123456";
const credentials = [fill("E-mail", EMAIL), fill("Password", PASSWORD), enter];

const invitationLink = async ({ mailbox }: World) =>
  /http\S+/.exec((await mailbox.waitForMail("beatriz@example.com", /invitation#/)).text)![0];

export const wayIn: Tour = {
  name: "the way in",
  person: null,
  sights: [
    { name: "sign in", screen: "SignIn", at: "/", shows: "Use a phone number" },
    { name: "a wrong password", steps: credentials, shows: "Wrong e-mail address or password" },
    {
      name: "forgot password",
      screen: "ResetPassword",
      steps: [press("Forgot password?")],
      shows: "Send code",
    },
    { name: "a new password", steps: [press("Send code")], shows: "Set password" },
    { name: "by phone", screen: "PhoneSignIn", at: "/sign-in/phone", shows: "Send code" },
    { name: "countries", steps: [press(/^Country/)], shows: /^Search$/ },
    {
      name: "code entry",
      steps: [dismiss, fill("Phone number", PHONE), enter],
      shows: "Enter the code",
    },
    { name: "sign up", screen: "SignUp", at: "/sign-up", shows: "Use a phone number" },
    { name: "profile setup", screen: "ProfileSetup", steps: credentials, shows: "Full name" },
    {
      name: "no community",
      screen: "Home",
      steps: [fill("Full name", "Nia Adeyemi"), press("Continue")],
      shows: "Join or create a community",
    },
    { name: "join first", steps: [press("New pass")], shows: "you need to be a member first" },
    {
      name: "no requests",
      screen: "Requests",
      steps: [press("Back"), press("Requests", "tab")],
      shows: "Nobody is waiting",
    },
    { name: "no history", steps: [press("History", "tab")], shows: "No past visits" },
    { name: "no news", steps: [press("Notifications", "tab")], shows: "No notifications yet" },
    {
      name: "delete my data",
      steps: [press(/^Profile/), press("Delete my data")],
      shows: "Delete your data?",
    },
    {
      name: "keep my account",
      screen: "KeepAccount",
      steps: [press("Delete"), ...credentials],
      shows: "Your account is being deleted",
    },
  ],
};

export const newcomer: Tour = {
  name: "a newcomer's account and communities",
  person: ({ server }) => signUp(server, "Beatriz Almeida"),
  sights: [
    { name: "profile", screen: "Profile", at: "/profile", shows: "Contact details" },
    { name: "edit profile", screen: "EditProfile", steps: [press("Edit profile")], shows: "City" },
    { name: "settings", screen: "Settings", at: "/settings", shows: "Sign-in phone" },
    {
      name: "confirm e-mail",
      screen: "ConfirmEmail",
      steps: [press(/^Confirm/)],
      shows: "Enter the code",
    },
    {
      name: "sign-in e-mail",
      screen: "SignInEmail",
      steps: [press("Back"), press(/^Sign-in e-mail/)],
      shows: "Change your address",
    },
    {
      name: "change password",
      screen: "ChangePassword",
      steps: [press("Back"), press("Change password")],
      shows: "Current password",
    },
    {
      name: "devices",
      screen: "Devices",
      steps: [press("Back"), press("Signed-in devices")],
      shows: "This device",
    },
    {
      name: "sign-in phone",
      screen: "SignInPhone",
      steps: [press("Back"), press(/^Sign-in phone/)],
      shows: "Send code",
    },
    {
      name: "remove the phone",
      steps: [
        fill("Phone number", PHONE),
        fill("Password", PASSWORD),
        enter,
        fill("Code", async ({ mailbox }) => codeIn(await mailbox.waitForSms(PHONE))),
        press(/^Sign-in phone/),
        press("Remove my number"),
      ],
      shows: "Remove your number?",
    },
    { name: "create", screen: "CreateCommunity", at: "/communities/new", shows: "Allow re-entry" },
    { name: "time zones", steps: [press(/^Time zone/)], shows: "Nigeria" },
    {
      name: "join",
      screen: "JoinCommunity",
      at: ({ harbour }) => `/join?code=${harbour.inviteCode}`,
      shows: "Ask to join",
    },
    { name: "waiting to join", steps: [press("Join")], shows: "The admins have your request" },
    {
      name: "a pending community",
      steps: [press("See your request")],
      shows: "Withdraw request",
    },
    { name: "withdraw", steps: [press("Withdraw request")], shows: "Withdraw your request?" },
    { name: "a spent invitation", at: "/invitation#spent", shows: "can't be used" },
    { name: "invitation", screen: "Invitation", at: invitationLink, shows: "You are invited" },
    { name: "no passes", steps: [press("Accept invitation")], shows: "No passes yet – create one" },
    { name: "no regulars", steps: [press("Regulars", "tab")], shows: "No regulars yet" },
    { name: "communities", screen: "Communities", at: "/communities", shows: "Harbour View" },
    { name: "a member's community", steps: [press(/^Jacaranda/)], shows: "How visits work here" },
    { name: "leave", steps: [press("Leave community")], shows: "You keep your history" },
    { name: "not allowed", at: inJacaranda("/members"), shows: "not allowed" },
  ],
};
