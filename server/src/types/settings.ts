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
  /** Hosts, or `*.` patterns, to which Web Push may be sent. */
  webPushHosts: string[];
  /** How long a push vendor may take to answer. */
  pushTimeout: number;
  /** The `host:port` pairs that may be fetched although they are private or have no TLS. */
  fetchHosts: string[];
  /** Whether imported portraits are fetched from any allowed host, or only from `fetchHosts`. */
  fetchPortraits: 'all' | 'listed';
  /** How long one fetch of a linked source may take. */
  fetchTimeout: number;
  /** The team id and bundle id of the iOS app, joined by a dot. */
  iosAppId: string | null;
  androidApp: { packageName: string; fingerprints: string[] } | null;
  bugsnagApiKey: string | null;
  /** Without one there are no metrics. */
  metricsToken: string | null;
  logLevel: string;
}
