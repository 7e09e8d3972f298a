/** Set by the build: empty for the web app, which its own server serves, and absolute for the native apps. */
declare const SERVER_URL: string;

export const serverAddress = SERVER_URL.replace(/\/+$/, '');

/** The address of a path that the server gave, such as an image's. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? serverAddress + path : path);
