import { inject } from '@angular/core';
import type { CanActivateChildFn } from '@angular/router';
import { TabSwitch } from '../lib/navigation/tab-switch';

/** Of the taps that wait here, the router keeps the last. */
export const afterTabSwitch: CanActivateChildFn = () => inject(TabSwitch).running?.then(() => true) ?? true;
