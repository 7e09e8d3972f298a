<app-page [heading]="'badges.title' | t" [refreshes]="[people]">
  <div class="stack pad">
    @if (!canPrint) {
      <p class="notice cue">{{ 'badges.useBrowser' | t }}</p>
    }
    <div class="pair">
      @if (!person() && groups.all().length) {
        <app-field [label]="'badges.who' | t">
          <select [formControl]="form.controls.groupId">
            <option value="">{{ 'helpDesk.everyone' | t }}</option>
            @for (group of groups.all(); track group.id) {
              <option [value]="group.id">{{ group.name }}</option>
            }
          </select>
        </app-field>
      }
      <app-field [label]="'badges.paper' | t">
        <select [formControl]="form.controls.paper">
          @for (paper of papers; track paper[0]) {
            <option [value]="paper[0]">{{ paper[1].label | t }}</option>
          }
        </select>
      </app-field>
    </div>
    @if (!person() && anyPrinted()) {
      <ion-checkbox label-placement="end" [formControl]="form.controls.onlyNew">{{
        'badges.onlyNew' | t
      }}</ion-checkbox>
    }
    @if (anyPrinted() && !onlyNew()) {
      <app-field [hint]="'badges.replaceHint' | t">
        <ion-checkbox label-placement="end" [formControl]="form.controls.replace">{{
          'badges.replace' | t
        }}</ion-checkbox>
      </app-field>
    }
  </div>

  @if (!people.value()) {
    <app-load-state [source]="people" />
  } @else if (batches().length) {
    <h2 class="strip">{{ 'badges.count' | t: { count: chosen().length } }}</h2>
    <div class="stack pad">
      @if (batches().length > 1) {
        <app-field [label]="'badges.batch' | t" [hint]="'badges.batchHint' | t: { count: atOnce }">
          <select [formControl]="form.controls.batch">
            @for (batch of batches(); track $index) {
              <option [value]="$index">{{ labelOf(batch, $index) }}</option>
            }
          </select>
        </app-field>
      }
      <ion-button expand="block" [busy]="busy()" [disabled]="!canPrint" (click)="print()">
        <app-icon slot="start" [icon]="icon" />{{ 'badges.print' | t: { count: batch().length } }}
      </ion-button>
      <p class="meta">{{ 'badges.printHint' | t }}</p>
    </div>
    <h2 class="strip">{{ 'badges.preview' | t }}</h2>
    <div class="desk pad">
      <div
        class="paper"
        role="img"
        [attr.aria-label]="'badges.previewLabel' | t"
        [style.--paper.mm]="format().page.width"
        [style.aspect-ratio]="format().page.width / format().page.height"
      >
        <app-badge-sheets [badges]="preview.value() ?? []" [format]="format()" />
      </div>
    </div>
  } @else {
    <app-empty [heading]="'badges.none' | t" [text]="'badges.noneText' | t" [icon]="icon" />
  }
  <div class="off-screen" aria-hidden="true">
    <app-badge-sheets #sheets [badges]="printing()" [format]="format()" />
  </div>
</app-page>
