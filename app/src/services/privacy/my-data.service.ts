import { inject, Injectable, signal } from '@angular/core';
import { Api } from '../../lib/net/api';
import { saveFile } from '../../lib/device/save-file';
import { Dialogs } from '../../lib/ui/dialogs';

@Injectable({ providedIn: 'root' })
export class MyData {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  readonly downloading = signal(false);

  async download(): Promise<void> {
    if (this.downloading()) return;
    this.downloading.set(true);
    try {
      await saveFile(await this.api.download('GET /me/export'));
    } catch (error) {
      this.dialogs.failure(error);
    } finally {
      this.downloading.set(false);
    }
  }
}
