import { inject, Injectable } from '@angular/core';
import { Dialogs } from '../../lib/ui/dialogs';
import { Agenda } from './agenda.service';

/** Asks before something is taken off the programme. */
@Injectable({ providedIn: 'root' })
export class Removal {
  private readonly agenda = inject(Agenda);
  private readonly dialogs = inject(Dialogs);

  /** Resolves to whether it was done. A failure is shown. */
  async confirmed(
    question: Parameters<Dialogs['confirm']>[0],
    request: () => Promise<unknown>,
    done: string,
  ): Promise<boolean> {
    if (!(await this.dialogs.confirm({ danger: true, ...question }))) return false;
    try {
      await request();
    } catch (error) {
      this.dialogs.failure(error);
      return false;
    }
    await this.agenda.reload();
    this.dialogs.toast(done);
    return true;
  }
}
