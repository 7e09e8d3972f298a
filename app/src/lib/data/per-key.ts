import { inject, Injector, runInInjectionContext, untracked } from '@angular/core';

/** Makes one value for each key, on first use, in the injection context of the caller. */
export function perKey<Value>(create: (key: string) => Value): (key: string) => Value {
  const injector = inject(Injector);
  const values = new Map<string, Value>();
  return (key) => {
    const value = values.get(key) ?? untracked(() => runInInjectionContext(injector, () => create(key)));
    values.set(key, value);
    return value;
  };
}
