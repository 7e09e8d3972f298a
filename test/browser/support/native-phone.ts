import type { Page } from '@playwright/test';

type Permission = 'prompt' | 'granted' | 'denied';

const METHODS: Record<string, string[]> = {
  App: ['minimizeApp'],
  Camera: ['chooseFromGallery'],
  Filesystem: ['writeFile'],
  LocalNotifications: [
    'checkPermissions',
    'requestPermissions',
    'checkExactNotificationSetting',
    'changeExactNotificationSetting',
    'createChannel',
    'deleteChannel',
    'getPending',
    'schedule',
    'cancel',
  ],
  NativeSettings: ['open'],
  Network: ['getStatus'],
  Preferences: ['get', 'set', 'remove', 'keys'],
  Share: ['share'],
  StatusBar: ['setStyle'],
};
const IOS_KEEPS = 64;
/** Android 8, the first with notification channels. */
const FIRST_API_WITH_CHANNELS = 26;
const HIGH_IMPORTANCE = 4;

/** Runs in the page: what Capacitor's native side puts there before the app loads. */
function installBridge({ platform, methods }: { platform: string; methods: Record<string, string[]> }) {
  const page = window as any;
  const listeners: { name: string; callback: (data: unknown) => void }[] = [];
  const stored = (key: string) => `CapacitorStorage.${key}`;
  const preferences: Record<string, (options: any) => unknown> = {
    get: ({ key }) => ({ value: localStorage.getItem(stored(key)) }),
    set: ({ key, value }) => localStorage.setItem(stored(key), value),
    remove: ({ key }) => localStorage.removeItem(stored(key)),
    keys: () => ({ keys: Object.keys(localStorage).map((key) => key.replace(stored(''), '')) }),
  };
  if (platform === 'android') page.androidBridge = {};
  else page.webkit = { messageHandlers: { bridge: {} } };
  page.nativeListeners = listeners;
  page.Capacitor = {
    PluginHeaders: Object.entries(methods).map(([name, names]) => ({
      name,
      methods: [
        ...names.map((name) => ({ name, rtype: 'promise' })),
        { name: 'addListener' },
        { name: 'removeListener' },
      ],
    })),
    nativeCallback(plugin: string, method: string, { eventName }: any, callback: (data: unknown) => void) {
      if (method === 'addListener') listeners.push({ name: `${plugin}.${eventName}`, callback });
      return String(listeners.length);
    },
    async nativePromise(plugin: string, method: string, options: unknown) {
      if (plugin === 'Preferences') return preferences[method]!(options);
      const answer = await page.callNative(`${plugin}.${method}`, JSON.stringify(options ?? {}));
      if (answer?.code) throw Object.assign(new Error(answer.message), { code: answer.code });
      return answer;
    },
  };
  page.cordova = {
    exec(
      callback: (data: unknown) => void,
      _failed: unknown,
      plugin: string,
      method: string,
      args: unknown[] = [],
    ) {
      const name = `${plugin}.${method}`;
      if (/Listener$|Observer$/.test(method)) listeners.push({ name, callback });
      else void page.callNative(name, JSON.stringify(args)).then(callback);
    },
  };
}

/**
 * The native side of a phone, after the plugins' documentation and source. The plugins' own JavaScript runs
 * against it. Its state outlives reloads, as a phone's does. Pass `prepare` to `open`.
 */
export class NativePhone {
  /** Every plugin call, as `[plugin.method, options]`. */
  readonly calls: [string, any][] = [];
  readonly alarms = new Map<number, any>();
  /** Notifications for a past time, which the plugin shows at once. */
  readonly firedAtOnce: any[] = [];
  permission: Permission = 'prompt';
  /** What the user says to the system's question. */
  answer: Permission = 'granted';
  exactAlarms = false;
  /** The address of the photo that the user picks; without one, the gallery is denied. */
  photo?: string;
  settingsOpened = 0;
  oneSignal = { appId: '', alias: null as string | null };
  androidApi = 36;
  /** Android's notification channels. One that exists keeps its settings. */
  readonly channels = new Map<string, { importance?: number; vibration?: boolean }>();
  private launchUrl?: string;
  private page!: Page;

  constructor(
    readonly platform: 'android' | 'ios',
    state: Partial<Pick<NativePhone, 'permission' | 'answer' | 'exactAlarms' | 'androidApi'>> = {},
  ) {
    Object.assign(this, state);
  }

  readonly prepare = async (page: Page) => {
    this.page = page;
    await page.exposeFunction('callNative', (name: string, json: string) => {
      this.calls.push([name, JSON.parse(json)]);
      return this.respond(name, JSON.parse(json));
    });
    // The test runner's compiler may wrap functions in this helper.
    await page.addInitScript('window.__name = (fn) => fn');
    await page.addInitScript(installBridge, { platform: this.platform, methods: METHODS });
  };

  callsTo(name: string) {
    return this.calls.filter(([called]) => called === name).map(([, options]) => options);
  }

  /** The alarms' titles and times, soonest first. */
  reminders() {
    return [...this.alarms.values()]
      .map(({ title, schedule }) => ({ title, at: Date.parse(schedule.at) }))
      .sort((a, b) => a.at - b.at);
  }

  /** How each alarm gets attention when it fires. */
  reminderAlerts() {
    return [...this.alarms.values()].map(({ sound, foreground, channelId }) => {
      if (this.platform === 'ios') return { sound: Boolean(sound), vibration: Boolean(sound), banner: true };
      if (!this.hasChannels()) return { sound: true, vibration: true, banner: foreground === true };
      return this.alertOf(this.channels.get(channelId));
    });
  }

  /** The same for a push on Android. OneSignal falls back on a channel of ordinary importance. */
  pushAlert(sent: { existing_android_channel_id: string }) {
    return this.alertOf(
      this.channels.get(sent.existing_android_channel_id) ?? { importance: 3, vibration: true },
    );
  }

  /** Starts the app by a link. */
  async launch(url: string) {
    this.launchUrl = url;
    await this.recreate();
  }

  /** Android makes the activity again, as after it freed memory, and `BridgeActivity` replays the launch link. */
  async recreate() {
    await this.page.goto('/');
    if (this.launchUrl) await this.openLink(this.launchUrl);
  }

  /** Holds the event until the app listens, as the plugins do. */
  async emit(name: string, data: unknown) {
    const listens = (name: string) =>
      (window as any).nativeListeners?.some((listener: any) => listener.name === name);
    await this.page.waitForFunction(listens, name);
    await this.page.evaluate(
      ([name, data]) =>
        (window as any).nativeListeners
          .filter((listener: any) => listener.name === name)
          .forEach(({ callback }: any) => callback(data)),
      [name, data],
    );
  }

  openLink = (url: string) => this.emit('App.appUrlOpen', { url });
  tapPush = (additionalData: unknown) =>
    this.emit('OneSignalPush.addNotificationClickListener', { notification: { additionalData }, result: {} });
  pressBack = () => this.page.evaluate(() => void document.dispatchEvent(new Event('backbutton')));
  resume = () => this.page.evaluate(() => void document.dispatchEvent(new Event('visibilitychange')));

  tapReminder = (id: number) =>
    this.emit('LocalNotifications.localNotificationActionPerformed', {
      actionId: 'tap',
      notification: this.alarms.get(id),
    });

  private hasChannels() {
    return this.platform === 'android' && this.androidApi >= FIRST_API_WITH_CHANNELS;
  }

  private alertOf(channel?: { importance?: number; vibration?: boolean }) {
    const { importance = channel ? 3 : 0, vibration = false } = channel ?? {};
    return { sound: importance >= 3, vibration, banner: importance >= HIGH_IMPORTANCE };
  }

  private changeChannels(change: () => unknown) {
    if (this.hasChannels()) return void change();
    return { code: this.platform === 'ios' ? 'UNIMPLEMENTED' : 'UNAVAILABLE', message: 'not available' };
  }

  private ask() {
    if (this.permission === 'prompt') this.permission = this.answer;
    return this.permission;
  }

  private schedule(notifications: any[]) {
    if (this.ask() !== 'granted') return { code: 'OS-PLUG-LNOT-0005', message: 'Notifications not enabled' };
    for (const notification of notifications) {
      const android = this.platform === 'android';
      if (android && !this.exactAlarms && notification.isExactNotification !== false) this.settingsOpened++;
      if (this.hasChannels() && notification.channelId && !this.channels.has(notification.channelId))
        continue;
      if (Date.parse(notification.schedule.at) <= Date.now()) this.firedAtOnce.push(notification);
      else if (android || this.alarms.size < IOS_KEEPS) this.alarms.set(notification.id, notification);
    }
    return {};
  }

  private respond(name: string, options: any): unknown {
    const exact = () => ({ exact_alarm: this.exactAlarms ? 'granted' : 'denied' });
    const granted = () => this.permission === 'granted';
    const answers: Record<string, () => unknown> = {
      'Camera.chooseFromGallery': () =>
        this.photo
          ? { results: [{ webPath: this.photo }] }
          : { code: 'OS-PLUG-CAMR-0005', message: "Couldn't access your photo gallery" },
      'Filesystem.writeFile': () => ({ uri: `file:///cache/${options.path}` }),
      'LocalNotifications.checkPermissions': () => ({ display: this.permission }),
      'LocalNotifications.requestPermissions': () => ({ display: this.ask() }),
      'LocalNotifications.checkExactNotificationSetting': exact,
      'LocalNotifications.changeExactNotificationSetting': () => ((this.exactAlarms = true), exact()),
      'LocalNotifications.createChannel': () =>
        this.changeChannels(() => this.channels.has(options.id) || this.channels.set(options.id, options)),
      'LocalNotifications.deleteChannel': () => this.changeChannels(() => this.channels.delete(options.id)),
      'LocalNotifications.getPending': () => ({ notifications: [...this.alarms.values()] }),
      'LocalNotifications.schedule': () => this.schedule(options.notifications),
      'LocalNotifications.cancel': () =>
        options.notifications.forEach(({ id }: any) => this.alarms.delete(id)),
      'NativeSettings.open': () => ({ status: ++this.settingsOpened > 0 }),
      'Network.getStatus': () => ({ connected: true, connectionType: 'wifi' }),
      'OneSignalPush.init': () => void (this.oneSignal.appId = options[0]),
      'OneSignalPush.login': () => void (this.oneSignal.alias = options[0]),
      'OneSignalPush.logout': () => void (this.oneSignal.alias = null),
      'OneSignalPush.requestPermission': () => this.ask() === 'granted',
      'OneSignalPush.getPushSubscriptionOptedIn': granted,
      'OneSignalPush.getPushSubscriptionToken': () => (granted() ? 'device-token' : null),
    };
    if (/^OneSignalPush.log(in|out)$/.test(name) && !this.oneSignal.appId)
      throw new Error('OneSignal is not initialised');
    return answers[name]?.();
  }
}
