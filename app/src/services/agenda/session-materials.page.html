<app-page [heading]="'materials.heading' | t" [back]="'/agenda/session/' + id()" [refreshes]="[]">
  @if (!agenda.ready() || materials.source.state() !== 'ready') {
    <app-load-state [source]="agenda.ready() ? materials.source : agenda.source" />
  } @else if (materials.mayEdit(id())) {
    <div class="stack tight pad">
      <h2 class="title" dir="auto">{{ agenda.session(id())?.title }}</h2>
      <p class="meta">{{ 'materials.audience' | t }}</p>
    </div>

    <h3 class="strip">{{ 'materials.links' | t }}</h3>
    <ul class="rows">
      @for (link of links() | steady; track link.id) {
        @let name = link.title || (labels[link.kind] | t);
        <li class="row" [appRow]="link">
          <span class="row-main">
            <span class="row-title"
              ><bdi>{{ name }}</bdi></span
            >
            <span class="row-meta truncate"
              >{{ labels[link.kind] | t }} · <bdi>{{ link.url }}</bdi></span
            >
          </span>
          <ion-button
            fill="clear"
            class="icon"
            [label]="'materials.remove' | t: { name }"
            (click)="removeLink(link)"
            ><app-icon [icon]="icons.trashOutline"
          /></ion-button>
        </li>
      }
    </ul>
    <div class="pad">
      <ion-button fill="outline" expand="block" (click)="addLink()">{{ 'materials.newLink' | t }}</ion-button>
    </div>

    <h3 class="strip">{{ 'materials.files' | t }}</h3>
    <ul class="rows">
      @for (file of materials.of(id()).files | steady; track file.id) {
        <li class="row" [appRow]="file">
          <span class="row-main">
            <span class="row-title"
              ><bdi>{{ file.name }}</bdi></span
            >
            <span class="row-meta">{{ 'materials.pdfSize' | t: { megabytes: inMegabytes(file.size) } }}</span>
          </span>
          <ion-button
            fill="clear"
            class="icon"
            [label]="'materials.remove' | t: { name: file.name }"
            (click)="deleteFile(file)"
            ><app-icon [icon]="icons.trashOutline"
          /></ion-button>
        </li>
      }
    </ul>
    <div class="stack tight pad">
      <app-file-picker
        accept=".pdf,application/pdf"
        [label]="(uploading() ? 'materials.uploading' : 'materials.addFile') | t"
        [hint]="'materials.fileHint' | t: { megabytes }"
        [disabled]="uploading()"
        (picked)="upload($event)"
      />
      @if (failure(); as failure) {
        <p class="error" role="alert">{{ failure }}</p>
      }
    </div>
  } @else if (agenda.session(id())) {
    <app-empty
      [heading]="'materials.notYours' | t"
      [text]="'materials.notYoursText' | t"
      [icon]="icons.attachOutline"
    />
  } @else {
    <app-empty
      [heading]="'agenda.sessionGone' | t"
      [text]="'agenda.sessionGoneText' | t"
      [icon]="icons.attachOutline"
    />
  }
</app-page>
