import {
  ErrorHandler,
  inject,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
} from '@angular/core';
import { bootstrapApplication, REMOVE_STYLES_ON_COMPONENT_DESTROY } from '@angular/platform-browser';
import {
  provideRouter,
  RouteReuseStrategy,
  withComponentInputBinding,
  withRouterConfig,
} from '@angular/router';
import { provideServiceWorker } from '@angular/service-worker';
import { Capacitor } from '@capacitor/core';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { from } from 'rxjs';
import { features, routes } from './app.routes';
import { CrashReports } from './lib/startup/crash-reports';
import { FEATURES } from './lib/startup/features';
import { FirstScreen } from './lib/startup/first-screen';
import { Installation } from './lib/device/installation';
import { AppComponent } from './services/shell/app.component';
import { Startup } from './services/shell/startup.service';

void bootstrapApplication(AppComponent, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideRouter(
      routes,
      withComponentInputBinding(),
      withRouterConfig({ resolveNavigationPromiseOnError: true }),
    ),
    provideIonicAngular({
      useSetInputAPI: true,
      animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
    }),
    provideServiceWorker('ngsw-worker.js', {
      enabled: !Capacitor.isNativePlatform(),
      registrationStrategy: () => from(inject(FirstScreen).shown),
    }),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    // Adding or removing a style sheet makes the browser index all the rules again.
    { provide: REMOVE_STYLES_ON_COMPONENT_DESTROY, useValue: false },
    { provide: ErrorHandler, useExisting: CrashReports },
    provideAppInitializer(() => void inject(Installation)),
    { provide: FEATURES, useValue: features },
    provideAppInitializer(() => inject(Startup).restore()),
  ],
});
