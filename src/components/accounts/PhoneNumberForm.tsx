import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import type { ReactNode } from "react";
import type { Country } from "@/domain/accounts/types";
import { requirePhone } from "@/domain/api/input";
import { problemText } from "@/src/api/errors";
import { ErrorState } from "@/src/components/ErrorState";
import { ListField } from "@/src/components/form/ListField";
import { TextField } from "@/src/components/form/TextField";
import { Notice } from "@/src/components/Notice";
import { Spinner } from "@/src/components/Spinner";
import { useServices } from "@/src/context";
import { useCredentialsForm, useSignInOptions } from "@/src/hooks/accounts";
import { guardedPhoneForm, phoneForm } from "@/src/validations/accounts";
import { Credentials } from "./Credentials";
import { OWN_PASSWORD_HINT } from "./EmailAndPassword";

interface Props {
  /** An E.164 number to start from. */
  phone?: string;
  askPassword?: boolean;
  onNumber: (phone: string, password?: string) => Promise<unknown>;
}

/** Asks for a number to text a code to, in one of the countries that the server serves. */
export function PhoneNumberForm(props: Props): ReactNode {
  const { data, error, refetch } = useSignInOptions();
  if (data?.phoneSignIn) return <NumberFields countries={data.phoneCountries} {...props} />;
  if (data) return <Notice message="This server sends no text messages. Use e-mail to sign in." />;
  if (error) return <ErrorState compact error={problemText(error)} onRetry={refetch} />;
  return <Spinner large />;
}

function NumberFields({
  countries,
  phone = "",
  askPassword,
  onNumber,
}: Props & { countries: Country[] }): ReactNode {
  const { region } = useServices().locale();
  const known = parsePhoneNumberFromString(phone);
  const wanted = known?.country ?? region;
  const country = countries.find(({ code }) => code === wanted || countries.length === 1);
  const form = useCredentialsForm<typeof phoneForm>(
    askPassword ? guardedPhoneForm : phoneForm,
    { country: country?.code ?? "", phone: known?.formatNational() ?? "", password: "" },
    (typed) => onNumber(requirePhone(typed.phone, typed.country, "phone"), typed.password),
  );
  const options = countries.map(({ code, name, callingCode }) => ({
    value: code,
    label: `${name} (${callingCode})`,
  }));
  return (
    <Credentials form={form} submitLabel="Send code">
      <ListField large control={form.control} name="country" label="Country" options={options} />
      <TextField
        large
        control={form.control}
        name="phone"
        label="Phone number"
        kind="phone"
        {...(askPassword ? form.before("password") : form.last)}
      />
      {askPassword && (
        <TextField
          large
          control={form.control}
          name="password"
          label="Password"
          kind="password"
          hint={OWN_PASSWORD_HINT}
          {...form.last}
        />
      )}
    </Credentials>
  );
}
