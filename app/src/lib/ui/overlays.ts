// Imported lazily by `Dialogs`, which keeps Ionic's overlays out of the first download.
export { AlertController } from '@ionic/angular/alert-controller';
export { ToastController } from '@ionic/angular/toast-controller';
