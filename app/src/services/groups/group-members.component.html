<h2 class="strip">
  {{ 'groupsManage.members' | t }}
  <span class="aside">{{ 'groupsManage.memberCount' | t: { count: group().memberCount } }}</span>
</h2>
<div class="stack pad">
  <app-field [label]="'groupsManage.addresses' | t" [hint]="'groupsManage.addressesHint' | t">
    <textarea
      #box
      dir="ltr"
      rows="3"
      autocapitalize="off"
      spellcheck="false"
      [value]="pasted()"
      (input)="pasted.set(box.value)"
    ></textarea>
  </app-field>
  <div class="pair">
    <ion-button fill="outline" [busy]="busy() === 'add'" (click)="change('add')">{{
      'groupsManage.addMembers' | t
    }}</ion-button>
    <ion-button fill="outline" [busy]="busy() === 'remove'" (click)="change('remove')">{{
      'groupsManage.removeMembers' | t
    }}</ion-button>
  </div>
  <div role="status">
    @if (outcome(); as outcome) {
      <div class="notice" [class.cue]="pasted()" [class.go]="!pasted()">
        @for (line of outcome; track $index) {
          <p>{{ line | say }}</p>
        }
      </div>
    }
  </div>
</div>
@if (group().memberCount > 0 || text()) {
  <app-search class="above-list" [label]="'groupsManage.search' | t" [(value)]="text" />
}
@if (members.items(); as items) {
  <ul class="rows">
    @for (member of items | steady; track member.id) {
      <li class="row" [appRow]="member">
        <span class="row-main">
          <bdi class="row-title">{{ member.name ?? member.email }}</bdi>
          @if (member.name) {
            <bdi class="row-meta">{{ member.email }}</bdi>
          }
        </span>
        <ion-button
          fill="clear"
          class="icon"
          [label]="'groupsManage.takeOut' | t: { name: member.name ?? member.email }"
          (click)="takeOut(member)"
        >
          <app-icon [icon]="close" />
        </ion-button>
      </li>
    }
  </ul>
  @if (items.length === 0) {
    <p class="pad muted">{{ text() ? ('groupsManage.noMatch' | t) : ('groupsManage.noMembers' | t) }}</p>
  }
  @if (members.hasMore()) {
    <app-endless [length]="items.length" (nearEnd)="members.loadMore()" />
    <div class="pad">
      <ion-button fill="outline" expand="block" [busy]="members.loadingMore()" (click)="members.loadMore()">
        {{ 'helpDesk.showMore' | t }}
      </ion-button>
    </div>
  }
} @else {
  <app-load-state [source]="members.source" />
}
