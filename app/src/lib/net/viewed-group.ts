interface ViewedGroup {
  id: string;
  name: string;
}

const KEY = 'viewed-group';

function read(): ViewedGroup | null {
  try {
    return JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as ViewedGroup | null;
  } catch {
    return null;
  }
}

/**
 * The group as which an organiser sees the app, in this browser tab. It holds from one start of the app to the
 * next. Meanwhile the server refuses every write, and the device's cache and reminders are left alone.
 */
export const viewedGroup = read();

export function forgetViewedGroup(): void {
  if (viewedGroup) sessionStorage.removeItem(KEY);
}

/** Starts the app again at this address, as the group or, with `null`, as the organiser. */
export function restartAs(group: ViewedGroup | null, path: string): void {
  if (group) sessionStorage.setItem(KEY, JSON.stringify({ id: group.id, name: group.name }));
  else forgetViewedGroup();
  location.replace(path);
}
