import { ChangeDetectionStrategy, Component, input, output, signal } from '@angular/core';
import { cloudUploadOutline } from 'ionicons/icons';
import { IconComponent } from './icon.component';

/** A place to drop one file, which is also a button that opens the system's picker. */
@Component({
  selector: 'app-file-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  template: `
    <label [class.over]="over()" [class.off]="disabled()">
      <app-icon [icon]="icon" />
      <span class="plain-button primary">{{ label() }}</span>
      <span class="meta">{{ hint() }}</span>
      <input
        #field
        type="file"
        data-landing
        [attr.aria-label]="label()"
        [accept]="accept()"
        [disabled]="disabled()"
        (change)="take(field)"
        (dragenter)="over.set(true)"
        (dragleave)="over.set(false)"
      />
    </label>
  `,
  styles: `
    label {
      position: relative;
      display: flex;
      flex-direction: column;
      align-items: center;
      gap: var(--s3);
      padding: var(--s5) var(--s4);
      border: 1px dashed var(--edge);
      border-radius: var(--radius);
      background: var(--sunken);
      text-align: center;
    }
    .over,
    label:has(:focus-visible) {
      outline: 2px solid var(--accent);
    }
    .off .plain-button {
      border-color: var(--rule);
      background: none;
      color: var(--muted);
    }
    app-icon {
      color: var(--muted);
      font-size: 1.75rem;
    }
    /* The input covers the area, so the browser itself takes a dropped file. */
    input {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      opacity: 0;
      cursor: pointer;
    }
  `,
})
export class FilePickerComponent {
  readonly label = input.required<string>();
  readonly hint = input('');
  readonly accept = input('');
  readonly disabled = input(false);
  readonly picked = output<File>();

  protected readonly icon = cloudUploadOutline;
  protected readonly over = signal(false);

  protected take(field: HTMLInputElement): void {
    const file = field.files?.[0];
    this.over.set(false);
    // Emptied, so that choosing the same file again, once it is mended, is a change too.
    field.value = '';
    if (file) this.picked.emit(file);
  }
}
