import { ChangeDetectionStrategy, Component, computed, input, resource } from '@angular/core';
import { FIRST_ROWS, firstRows } from '../../utils/registration/first-rows';
import { TPipe } from '../../lib/i18n/t.pipe';

/** The start of a CSV file, read on the device, to hold against the columns chosen or the reason for a refusal. */
@Component({
  selector: 'app-first-rows',
  imports: [TPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (rows().length > 0) {
      <h3 class="strip">{{ 'participantImport.firstRows' | t }}</h3>
      <div
        class="table-wrap"
        role="region"
        [attr.aria-label]="'participantImport.firstRows' | t"
        tabindex="0"
      >
        <table class="table">
          <tbody>
            @for (row of rows(); track row.number) {
              <tr>
                <td class="number muted">{{ row.number }}</td>
                @for (column of columns(); track column) {
                  <td>
                    <div class="truncate" dir="auto">{{ row.cells[column] }}</div>
                  </td>
                }
              </tr>
            }
          </tbody>
        </table>
      </div>
    }
  `,
  styles: `
    .number {
      width: 1%;
    }
    .truncate {
      max-width: 16rem;
    }
  `,
})
export class FirstRowsComponent {
  readonly file = input.required<File>();
  /** The encoding in use for a file that is not Unicode. */
  readonly encoding = input<string>();

  private readonly start = resource({
    params: this.file,
    loader: ({ params: file }) => file.slice(0, FIRST_ROWS.bytes).arrayBuffer(),
  });

  protected readonly rows = computed(() =>
    this.start.hasValue() ? firstRows(new Uint8Array(this.start.value()), this.encoding()) : [],
  );
  protected readonly columns = computed(() => [
    ...Array(Math.max(0, ...this.rows().map(({ cells }) => cells.length))).keys(),
  ]);
}
