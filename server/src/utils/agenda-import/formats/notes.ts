import type { Text } from '@core/types/messages/phrase';

/** Remarks on a file, each listed once. */
export class Notes {
  private readonly byContent = new Map<string, Text>();

  add(note: Text): void {
    this.byContent.set(JSON.stringify(note), note);
  }

  get all(): Text[] {
    return [...this.byContent.values()];
  }
}
