<form class="stack" novalidate [formGroup]="form" (ngSubmit)="save.run()">
  <app-language-tabs [of]="save" />
  <app-field [label]="'programme.titleField' | t"><input dir="auto" formControlName="title" /></app-field>
  <div class="pair times">
    <app-field [label]="'agenda.starts' | t" [hint]="forum.zoneLabel()"
      ><input type="datetime-local" formControlName="start" (input)="moveEnd()"
    /></app-field>
    <app-field [label]="'agenda.ends' | t"
      ><input type="datetime-local" formControlName="end" (input)="endTyped = true"
    /></app-field>
  </div>
  <div class="pair">
    <app-field [label]="'programme.room' | t">
      <select formControlName="roomId">
        <option value="">{{ 'programme.noRoom' | t }}</option>
        @for (room of agenda.rooms(); track room.id) {
          <option [value]="room.id">{{ room.name }}</option>
        }
      </select>
    </app-field>
    <app-field [label]="'programme.type' | t">
      <select formControlName="type" (change)="followType()">
        @for (type of ownTypes.options(); track type.value) {
          <option [value]="type.value">{{ type.label }}</option>
        }
      </select>
    </app-field>
  </div>
  <app-field [label]="'programme.track' | t"
    ><input dir="auto" list="known-tracks" autocomplete="off" formControlName="track" (input)="followTrack()"
  /></app-field>
  <datalist id="known-tracks">
    @for (track of agenda.writtenTracks(); track track) {
      <option [value]="track"></option>
    }
  </datalist>
  <app-speaker-picker
    [ids]="fields().speakerIds"
    [chairIds]="fields().chairIds"
    (idsChange)="setSpeakers($event)"
    (chairIdsChange)="form.controls.chairIds.setValue($event)"
  />
  @if (clashes().length > 0) {
    <div class="notice cue" role="status">
      <strong>{{ 'agenda.atThisTime' | t }}</strong>
      @for (clash of clashes(); track $index) {
        <p>{{ clash }}</p>
      }
    </div>
  }
  <app-field [label]="'agenda.description' | t" [hint]="'agenda.descriptionHint' | t">
    <textarea dir="auto" rows="8" formControlName="description"></textarea>
  </app-field>
  <app-group-picker
    [label]="'groupsManage.audience' | t"
    [hint]="
      fields().groupIds.length ? ('groupsManage.audienceSession' | t) : ('groupsManage.audienceAll' | t)
    "
    [ids]="fields().groupIds"
    (idsChange)="form.controls.groupIds.setValue($event)"
  />
  <app-group-picker
    [label]="'groupsManage.planned' | t"
    [hint]="'groupsManage.plannedHint' | t"
    [ids]="fields().plannedGroupIds"
    (idsChange)="form.controls.plannedGroupIds.setValue($event)"
  />
  <div class="pair times">
    <app-field [label]="'seatAdmin.capacity' | t" [hint]="'seatAdmin.capacityHint' | t"
      ><input type="number" inputmode="numeric" min="1" formControlName="capacity"
    /></app-field>
    @if (fields().capacity) {
      <app-field [label]="'seatAdmin.opens' | t" [hint]="'seatAdmin.opensHint' | t"
        ><input type="datetime-local" formControlName="bookingOpensAt"
      /></app-field>
    }
  </div>
  <ion-toggle class="row" formControlName="liveEnabled">
    <span class="row-main">
      <span class="row-title">{{ 'agenda.liveFeatures' | t }}</span>
      <span class="row-meta">{{ 'agenda.liveFeaturesHint' | t }}</span>
    </span>
  </ion-toggle>
  <app-submit class="docked" [of]="save">{{
    session() ? ('agenda.saveSession' | t) : ('agenda.addSession' | t)
  }}</app-submit>
</form>
