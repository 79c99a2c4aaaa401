import type { RouteSpec, UploadedFile } from "./route";

export interface HttpRequest {
  method: RouteSpec["method"];
  /** The path and the query. */
  url: string;
  contentType?: string;
  body?: string | Uint8Array;
}

/** Spreads a call's one input object over the path, and the query or the body. */
export function toHttpRequest(route: RouteSpec, input: object = {}): HttpRequest {
  const { method } = route;
  const rest = new Map<string, unknown>(Object.entries(input));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const id = String(rest.get(name));
    rest.delete(name);
    return encodeURIComponent(id);
  });
  if (method === "GET") {
    const query = [...rest]
      .filter(([, value]) => value != null)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
    return { method, url: query.length > 0 ? `${path}?${query.join("&")}` : path };
  }
  if (route.upload) {
    const file = rest.get("file") as UploadedFile;
    return { method, url: path, contentType: file.type, body: file.bytes };
  }
  const body = JSON.stringify(Object.fromEntries(rest));
  return { method, url: path, contentType: "application/json", body };
}
