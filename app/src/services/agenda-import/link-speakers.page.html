<app-page appKeepFocus [heading]="'speakerLinks.title' | t">
  @if (found.value(); as result) {
    @if (result.matches.length) {
      <div class="stack tight pad" data-landing>
        <p>
          {{ 'speakerLinks.intro' | t }}
        </p>
        <p class="label">
          {{
            'speakerLinks.counts'
              | t: { linked: result.linked, open: result.matches.length, unmatched: result.unmatched }
          }}
        </p>
      </div>
      @for (group of groups(); track group.heading) {
        <section [attr.aria-label]="group.heading | t">
          <div class="strip">
            <h2 class="label">{{ group.heading | t }} · {{ group.matches.length }}</h2>
            @if (group.sure) {
              <ion-button fill="clear" size="small" (click)="toggleAll(group.matches)">
                {{ allChosen(group.matches) ? ('speakerLinks.untickAll' | t) : ('speakerLinks.tickAll' | t) }}
              </ion-button>
            }
          </div>
          @for (match of group.matches.slice(0, shown()); track match.speakerId) {
            <div class="row match" role="group" [attr.aria-label]="match.name">
              <span class="row-main">
                <span class="row-title"
                  ><bdi>{{ match.name }}</bdi></span
                >
                @if (match.organisation) {
                  <span class="row-meta"
                    ><bdi>{{ match.organisation }}</bdi></span
                  >
                }
                @if (match.sessionTitle) {
                  <span class="row-meta truncate"
                    ><bdi>{{ match.sessionTitle }}</bdi></span
                  >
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
                      <span
                        ><bdi>{{ person.email }}</bdi></span
                      >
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
        [heading]="'speakerLinks.noMatches' | t"
        [icon]="icon"
        [text]="'speakerLinks.unmatched' | t: { count: result.unmatched }"
      >
        <ion-button appLink="/manage/import-participants">{{ 'importing.participants' | t }}</ion-button>
      </app-empty>
    } @else if (result.linked) {
      <app-empty
        data-landing
        [heading]="'speakerLinks.allLinked' | t"
        [text]="'speakerLinks.comeBack' | t"
        [icon]="icon"
      />
    } @else {
      <app-empty
        data-landing
        [heading]="'speakerLinks.none' | t"
        [text]="'speakerLinks.importFirst' | t"
        [icon]="icon"
      >
        <ion-button appLink="/manage/import-agenda">{{ 'importing.agenda' | t }}</ion-button>
      </app-empty>
    }
  } @else {
    <app-load-state [source]="found" [offlineText]="'speakerLinks.offline' | t" />
  }

  @if (found.value()?.matches?.length) {
    <div footer>
      <ion-button
        expand="block"
        [disabled]="!links().length || !online() || saving()"
        [busy]="saving()"
        (click)="save()"
      >
        {{
          links().length
            ? ('speakerLinks.link' | t: { count: links().length })
            : ('speakerLinks.tickSomeone' | t)
        }}
      </ion-button>
    </div>
  }
</app-page>
