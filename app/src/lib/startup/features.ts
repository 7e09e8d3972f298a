import { InjectionToken } from '@angular/core';
import type { Feature } from '../../types/feature';

export const FEATURES = new InjectionToken<Feature[]>('features');
