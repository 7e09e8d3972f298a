import { inject, Injectable } from '@angular/core';
import type { Rating, RatingInput } from '@core/types/api/insights';
import type { Edit } from '@core/types/edit-base';
import { Api } from '../../lib/net/api';
import { savedResource } from '../../lib/data/personal-lists';

@Injectable({ providedIn: 'root' })
export class Ratings {
  private readonly api = inject(Api);
  private readonly mine = savedResource('ratings');

  of(sessionId: string): Rating | undefined {
    return this.mine.value()?.find((rating) => rating.sessionId === sessionId);
  }

  async rate(id: string, body: Edit<RatingInput>): Promise<Rating> {
    const rating = await this.api.call('PUT /sessions/:id/rating', { params: { id }, body });
    this.keep(id, [rating]);
    return rating;
  }

  async withdraw(id: string): Promise<void> {
    await this.api.call('DELETE /sessions/:id/rating', { params: { id } });
    this.keep(id, []);
  }

  private keep(id: string, ratings: Rating[]): void {
    this.mine.update((all) => [...all.filter(({ sessionId }) => sessionId !== id), ...ratings]);
  }
}
