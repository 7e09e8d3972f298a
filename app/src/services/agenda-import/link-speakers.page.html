<app-page appKeepFocus heading="Link speakers">
  @if (found.value(); as result) {
    @if (result.matches.length) {
      <div class="stack tight pad" data-landing>
        <p>
          A linked speaker gets the speaker badge, shows their own photo and bio, and can be asked for a
          meeting. Tick the participants who are these speakers.
        </p>
        <p class="label">
          {{ result.linked }} linked · {{ result.matches.length }} to confirm · {{ result.unmatched }} with no
          match
        </p>
      </div>
      @for (group of groups(); track group.heading) {
        <section [attr.aria-label]="group.heading">
          <div class="strip">
            <h2 class="label">{{ group.heading }} · {{ group.matches.length }}</h2>
            @if (group.sure) {
              <ion-button fill="clear" size="small" (click)="toggleAll(group.matches)">
                {{ allChosen(group.matches) ? 'Untick all' : 'Tick all' }}
              </ion-button>
            }
          </div>
          @for (match of group.matches.slice(0, shown()); track match.speakerId) {
            <div class="row match" role="group" [attr.aria-label]="match.name">
              <span class="row-main">
                <span class="row-title">{{ match.name }}</span>
                @if (match.organisation) {
                  <span class="row-meta">{{ match.organisation }}</span>
                }
                @if (match.sessionTitle) {
                  <span class="row-meta truncate">{{ match.sessionTitle }}</span>
                }
              </span>
              <div>
                @for (person of match.candidates; track person.email) {
                  <ion-checkbox
                    [checked]="chosenFor(match) === person.email"
                    (ionChange)="toggle(match, person.email)"
                    labelPlacement="end"
                  >
                    <span class="row-main">
                      <span>{{ person.email }}</span>
                      <span class="row-meta"
                        >{{ person.name }}{{ person.name && person.organisation ? ' · ' : ''
                        }}{{ person.organisation }}</span
                      >
                    </span>
                  </ion-checkbox>
                }
              </div>
            </div>
          }
          <app-show-more [total]="group.matches.length" [(limit)]="shown" />
        </section>
      }
    } @else if (result.unmatched) {
      <app-empty
        data-landing
        heading="No matches to confirm"
        [icon]="icon"
        [text]="
          countOf(result.unmatched, 'speaker has', 'speakers have') +
          ' no participant with the same address or name. Import the participant list, or link them in each speaker’s form.'
        "
      >
        <ion-button appLink="/manage/import-participants">Import participants</ion-button>
      </app-empty>
    } @else if (result.linked) {
      <app-empty
        data-landing
        heading="Every speaker is linked"
        text="Come back after the next import."
        [icon]="icon"
      />
    } @else {
      <app-empty data-landing heading="No speakers yet" text="Import the programme first." [icon]="icon">
        <ion-button appLink="/manage/import-agenda">Import agenda</ion-button>
      </app-empty>
    }
  } @else {
    <app-load-state [source]="found" offlineText="Linking speakers needs a connection." />
  }

  @if (found.value()?.matches?.length) {
    <div footer>
      <ion-button
        expand="block"
        [disabled]="!links().length || !online() || saving()"
        [busy]="saving()"
        (click)="save()"
      >
        {{ links().length ? 'Link ' + countOf(links().length, 'speaker') : 'Tick someone to link' }}
      </ion-button>
    </div>
  }
</app-page>
