import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { type FormControl, ReactiveFormsModule } from '@angular/forms';
import { FieldComponent } from '../../lib/forms/field.component';
import { TPipe } from '../../lib/i18n/t.pipe';

export type ForumBasics = Record<'name' | 'timezone' | 'startDate' | 'endDate', FormControl<string>>;

const ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].sort();

/** The fields that set-up and Forum settings share. */
@Component({
  selector: 'app-forum-basics',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, FieldComponent, ReactiveFormsModule],
  host: { class: 'stack' },
  template: `
    <app-field [label]="'forumSettings.name' | t" path="name"
      ><input [formControl]="controls().name"
    /></app-field>
    <div class="pair">
      <app-field [label]="'forumSettings.firstDay' | t" path="startDate"
        ><input type="date" [formControl]="controls().startDate"
      /></app-field>
      <app-field [label]="'forumSettings.lastDay' | t" path="endDate"
        ><input type="date" [formControl]="controls().endDate"
      /></app-field>
    </div>
    <app-field [label]="'forumSettings.zone' | t" path="timezone" [hint]="'forumSettings.zoneHint' | t">
      <select [formControl]="controls().timezone">
        @for (zone of zones(); track zone) {
          <option [value]="zone">{{ zone.replaceAll('_', ' ') }}</option>
        }
      </select>
    </app-field>
  `,
})
export class ForumBasicsComponent {
  readonly controls = input.required<ForumBasics>();

  // Browsers list one name for each zone, which may not be the one that the forum was given.
  protected zones(): string[] {
    const chosen = this.controls().timezone.value;
    return ZONES.includes(chosen) ? ZONES : [...ZONES, chosen].sort();
  }
}
