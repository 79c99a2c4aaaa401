/** The server serves the web build under this path, so no screen's address is also a route's. */
export const WEB_APP_PATH = "/app";
