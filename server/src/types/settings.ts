export interface Settings {
  dataDir: string;
  host: string;
  port: number;
  /** An origin, with no closing slash. */
  publicUrl: string;
  /** Off, or the proxies' addresses and ranges. */
  trustProxy: false | string;
  databaseUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  mailRate: number | null;
  oneSignal: { appId: string; apiKey: string; apiUrl: string } | null;
  bugsnagApiKey: string | null;
  /** Without one there are no metrics. */
  metricsToken: string | null;
  logLevel: string;
}
