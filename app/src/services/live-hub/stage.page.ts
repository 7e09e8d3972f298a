import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  input,
  signal,
} from '@angular/core';
import { livePhaseAt } from '@core/guards/live-window';
import type { LivePhase } from '@core/types/live-phase';
import type { StageState } from '@core/types/api/stage';
import { SECOND } from '@core/types/limits/common';
import { STAGE_NAMESPACE } from '@core/types/limits/live';
import { languageOf } from '@core/utils/i18n/locale';
import { caretUp, expand } from 'ionicons/icons';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { DeviceLanguage } from '../../lib/i18n/device-language';
import { useLocale, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { linkToken } from '../../lib/navigation/link-token';
import { openSocket } from '../../lib/net/open-socket';
import { stayAwake } from '../../lib/device/stay-awake';
import { Button } from '../../lib/ui/button.directive';
import { FitDirective } from '../../lib/ui/fit.directive';
import { handsOn } from '../../lib/ui/hands-on';
import { IconComponent } from '../../lib/ui/icon.component';
import { ImageDirective } from '../../lib/ui/image.directive';
import { QrComponent } from '../../lib/ui/qr.component';
import { accentTokens } from '../../utils/theme/accent';
import { votesIn } from '../../utils/live/poll-labels';
import { stageInvitation, stageScene } from '../../utils/live/stage-scene';
import { PollResultsComponent } from '../polls/poll-results.component';
import { PersonNamePipe } from '../../lib/i18n/person-name';

/** How long the result of a poll that was just closed is shown before the top questions replace it. */
const RESULT_STAYS = 45 * SECOND;

/** The projector's screen. It has a connection of its own, which carries the whole state each time. */
@Component({
  selector: 'app-stage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    PersonNamePipe,
    Button,
    FitDirective,
    IconComponent,
    ImageDirective,
    PollResultsComponent,
    QrComponent,
    SayPipe,
    TPipe,
  ],
  host: { class: 'ion-page console', '[style]': 'accent()', '[class.idle]': '!handsOn()' },
  templateUrl: './stage.page.html',
  styleUrl: './stage.page.css',
})
export class StagePage {
  /** The link's own language, such as `?lang=fr`. Without it the screen uses the forum's first. */
  readonly lang = input<string>();

  private readonly token = linkToken();
  private readonly time = inject(Clock).second;
  private readonly resultIsFresh = signal(false);

  protected readonly wording = wording;
  protected readonly icons = { caretUp, expand };
  protected readonly votesIn = votesIn;
  protected readonly handsOn = handsOn();
  protected readonly canFillScreen = document.fullscreenEnabled;
  protected readonly state = signal<StageState | undefined>(undefined);
  protected readonly link = signal<'connecting' | 'connected' | 'revoked'>('connecting');
  protected readonly accent = computed(() => {
    const colour = this.state()?.forum.accentColor;
    return colour ? accentTokens(colour) : {};
  });
  private readonly phase = computed((): LivePhase => {
    const session = this.state()?.session;
    if (!session) return 'off';
    const [start, end] = [Date.parse(session.start), Date.parse(session.end)];
    return livePhaseAt({ ...session, start, end }, this.time());
  });
  private readonly inWindow = computed(() => this.phase() === 'live' || this.phase() === 'grace');
  protected readonly invitation = computed(() => stageInvitation(this.phase()));
  /** A poll that was left open takes no votes outside the live window, so it waits or shows as a result. */
  private readonly poll = computed(() => {
    const poll = this.state()?.poll ?? null;
    if (poll?.state === 'open' && this.phase() === 'early') return null;
    return poll && !this.inWindow() ? { ...poll, state: 'closed' as const } : poll;
  });
  protected readonly scene = computed(() => {
    const state = this.state();
    return state && stageScene({ ...state, poll: this.poll() }, this.resultIsFresh());
  });

  constructor() {
    stayAwake();
    this.followLanguage();
    effect((onCleanup) => {
      this.state.set(undefined);
      this.link.set('connecting');
      const refused = (): void => {
        this.state.set(undefined);
        this.link.set('revoked');
      };
      const socket = openSocket({ token: this.token() ?? '' }, refused, STAGE_NAMESPACE);
      socket.on('stage:state', (state: StageState) => {
        this.state.set(state);
        this.link.set('connected');
      });
      socket.on('disconnect', (reason) => {
        this.link.set('connecting');
        // The screen keeps its content when the connection drops, and clears it when the server disconnects it.
        if (reason === 'io server disconnect') this.state.set(undefined);
      });
      onCleanup(() => socket.off().disconnect());
    });

    const pollIsOpen = computed(() => this.poll()?.state === 'open');
    effect((onCleanup) => {
      if (pollIsOpen()) return this.resultIsFresh.set(true);
      const timer = setTimeout(() => this.resultIsFresh.set(false), RESULT_STAYS);
      onCleanup(() => clearTimeout(timer));
    });
  }

  protected toggleFullScreen(): void {
    void (document.fullscreenElement
      ? document.exitFullscreen()
      : document.documentElement.requestFullscreen());
  }

  private followLanguage(): void {
    const wanted = computed(() => [this.lang(), this.state()?.forum.locale].find((tag) => languageOf(tag)));
    effect(() => {
      const locale = wanted();
      // If the catalogue cannot be fetched, the screen stays in its present language.
      if (locale) useLocale(locale).catch(() => undefined);
    });
    const device = inject(DeviceLanguage);
    inject(DestroyRef).onDestroy(() => void device.restore());
  }
}
