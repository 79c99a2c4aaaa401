import type { InferType } from "yup";
import { newPassword, typedPassword } from "@/domain/accounts/passwords";
import { fullName, profileChanges } from "@/domain/accounts/profile";
import { accountRoutes } from "@/domain/accounts/routes";
import { exactText, fields } from "@/domain/common/fields";
import { toE164 } from "@/domain/common/phone";

export const signInForm = accountRoutes.signIn.input.pick(["email", "password"]);
export const signUpForm = signInForm.shape({ password: newPassword() });
export const forgotForm = accountRoutes.requestPasswordReset.input;
export const resetForm = accountRoutes.resetPassword.input.omit(["email", "deviceSecret"]);
export const changePasswordForm = accountRoutes.changePassword.input;
export const removePhoneForm = accountRoutes.removePhone.input;

export const phoneForm = fields({
  country: exactText(),
  phone: exactText()
    .required("Enter your phone number")
    .test("phone", "Check the number and its country", (typed, { parent }) => {
      const { country } = parent as { country?: string };
      return !typed || toE164(typed, country) !== null;
    }),
  password: typedPassword(),
});

export const guardedPhoneForm = phoneForm.concat(removePhoneForm);

export const profileForm = profileChanges.shape({ fullName: fullName() });
export type ProfileValues = InferType<typeof profileForm>;
