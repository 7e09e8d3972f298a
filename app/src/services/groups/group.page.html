<app-page
  [heading]="id() === 'new' ? ('groupsManage.new' | t) : (group()?.name ?? ('menu.groups' | t))"
  back="groups"
>
  @if (id() === 'new' || save.record()) {
    <form novalidate [formGroup]="form" (ngSubmit)="save.run()">
      <div class="stack pad">
        <app-field [label]="'groupsManage.name' | t" [max]="nameLength"
          ><input dir="auto" autocomplete="off" formControlName="name"
        /></app-field>
        <app-field [label]="'groupsManage.colour' | t" [hint]="'groupsManage.colourHint' | t"
          ><input type="color" list="group-colours" formControlName="colour"
        /></app-field>
        <datalist id="group-colours">
          @for (colour of colours; track colour) {
            <option [value]="colour"></option>
          }
        </datalist>
      </div>
      <ion-toggle class="row" formControlName="badge">
        <span class="row-main">
          <span class="row-title">{{ 'groupsManage.badge' | t }}</span>
          <span class="row-meta">{{ 'groupsManage.badgeHint' | t }}</span>
        </span>
      </ion-toggle>
      <div class="pad">
        <app-submit [of]="save">{{
          id() === 'new' ? ('groupsManage.add' | t) : ('groupsManage.save' | t)
        }}</app-submit>
      </div>
    </form>
    @if (!save.gone() && group(); as group) {
      <div class="pad pair">
        <ion-button fill="outline" (click)="viewAs(group)">{{ 'groupsManage.viewAs' | t }}</ion-button>
        <ion-button fill="outline" class="danger" (click)="remove(group)">{{
          'groupsManage.delete' | t
        }}</ion-button>
      </div>
      <app-group-members [group]="group" />
    }
  } @else if (groups.source.value() && !groups.source.busy()) {
    <app-empty [heading]="'groupsManage.gone' | t" [text]="'venue.goneText' | t" [icon]="icon" />
  } @else {
    <app-load-state prose [source]="groups.source" />
  }
</app-page>
