import axios, { type AxiosResponse } from "axios";
import { type ErrorBody, Refusal, tooLarge } from "@/domain/api/refusal";
import { toHttpRequest } from "@/domain/api/request";
import type { RouteSpec } from "@/domain/api/route";
import { SECOND } from "@/domain/common/time";
import type { CallOptions } from "./api";
import { NoConnection } from "./errors";

export const REQUEST_TIMEOUT = 15 * SECOND;
const SERVER_AWAY = [502, 503, 504];

/** Sends one request, once. */
export type Transport = (
  route: RouteSpec,
  input: object,
  options: CallOptions & { accessToken?: string },
) => Promise<unknown>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** An answer that isn't in the API's format came from a proxy or a Wi-Fi portal on the way. */
function readAnswer(route: RouteSpec, response: AxiosResponse<string | ArrayBuffer>): unknown {
  const { status, data, headers } = response;
  // Spreadsheets need a download's byte-order mark, which decoding as text would drop.
  const text =
    typeof data === "string" ? data : new TextDecoder("utf-8", { ignoreBOM: true }).decode(data);

  if (status === 200) {
    const isPage = String(headers["content-type"]).startsWith("text/html");
    const answer = route.download && !isPage ? text : parseJson(text);
    if (answer === undefined) throw new NoConnection();
    return answer;
  }

  const error = (parseJson(text) as Partial<ErrorBody> | undefined)?.error;
  if (status === 413 && !error) throw tooLarge("That is too large to send");
  if (SERVER_AWAY.includes(status) || !error?.code) throw new NoConnection();
  throw new Refusal(status, error.code, error.message, {
    fields: error.fields,
    retryAfterSeconds: Number(headers["retry-after"]) || undefined,
  });
}

export function createTransport(serverUrl: string, timeout = REQUEST_TIMEOUT): Transport {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });

  return async (route, input, { accessToken, idempotencyKey, signal }) => {
    const { method, url, contentType, body } = toHttpRequest(route, input);
    const request = new AbortController();
    const giveUp = (): void => request.abort();
    let deadline = setTimeout(giveUp, timeout);
    signal?.addEventListener("abort", giveUp);

    /** A file may take longer than the timeout, for as long as its bytes keep moving. */
    function extendDeadline(): void {
      clearTimeout(deadline);
      deadline = setTimeout(giveUp, timeout);
    }

    const response = await http
      .request<string | ArrayBuffer>({
        method,
        url,
        // A copy, since axios sends the whole buffer behind a view.
        data: typeof body === "object" ? new Uint8Array(body).buffer : body,
        responseType: route.download ? "arraybuffer" : "text",
        signal: request.signal,
        ...(route.upload && { onUploadProgress: extendDeadline }),
        ...(route.download && { onDownloadProgress: extendDeadline }),
        headers: {
          ...(contentType && { "Content-Type": contentType }),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
        },
      })
      .catch((error: unknown) => {
        throw signal?.aborted ? error : new NoConnection();
      })
      .finally(() => {
        clearTimeout(deadline);
        signal?.removeEventListener("abort", giveUp);
      });
    return readAnswer(route, response);
  };
}
