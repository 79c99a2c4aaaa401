import { usePutAnswer } from "./read";
import { useWrite, type Write } from "./write";

export function useCreateParty(): Write<"createParty"> {
  const put = usePutAnswer();
  return useWrite("createParty", {
    onSuccess: ({ items }) => items.forEach((pass) => put("getPass", { passId: pass.id }, pass)),
  });
}
