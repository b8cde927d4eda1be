import type { Alarm, AlarmType } from '@homeward/contracts/alarms';
import type { Position } from '@homeward/contracts/maps';
import { onlineManager } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { type ApiClient, getData } from '../../api/api-client';
import { getErrorCode } from '../../api/api-error';
import type { Services } from '../../services/services';
import { subscribeToPositions } from '../maps/own-position';

const TRACKING_DURATION_MS = 5 * 60_000;
const POSITION_REPORT_INTERVAL_MS = 10_000;

/** After `unconfirmed` the server may have the alarm. */
export type SendFailure = 'noConnection' | 'unconfirmed' | 'refused';

/**
 * One hold of an alarm button. It locates the phone from its construction, and keeps updating the
 * sent alarm's position after the screen that created it has closed.
 */
export class OutgoingAlarm {
  private readonly api: ApiClient;
  private readonly bindingId: string;
  private readonly requestId = nanoid();
  private readonly cleanups: (() => void)[];
  private alarmId: string | undefined;
  private position: Position | undefined;
  private reportedPosition: Position | undefined;
  private mayHaveArrived = false;

  constructor({ api, locationProvider }: Services, bindingId: string) {
    this.api = api;
    this.bindingId = bindingId;
    const unsubscribe = subscribeToPositions(locationProvider, (position) => {
      const isFirstPosition = this.position === undefined;
      this.position = position;
      if (isFirstPosition) void this.reportPosition();
    });
    const reportTimer = setInterval(() => void this.reportPosition(), POSITION_REPORT_INTERVAL_MS);
    const stopTimer = setTimeout(() => this.stopTracking(), TRACKING_DURATION_MS);
    this.cleanups = [unsubscribe, () => clearInterval(reportTimer), () => clearTimeout(stopTimer)];
  }

  /** Sends at once, with whatever position is known. Calling it again cannot add a second alarm. */
  async sendRequest(type: AlarmType): Promise<{ alarm: Alarm } | { failure: SendFailure }> {
    if (!onlineManager.isOnline())
      return { failure: this.mayHaveArrived ? 'unconfirmed' : 'noConnection' };

    const { bindingId, requestId, position } = this;
    this.mayHaveArrived = true;
    try {
      const alarm = await getData(
        this.api.POST('/api/v1/bindings/{bindingId}/alarms', {
          params: { path: { bindingId } },
          body: { requestId, type, position },
        }),
      );
      this.alarmId = alarm.id;
      if (!alarm.position) void this.reportPosition();
      return { alarm };
    } catch (error) {
      const code = getErrorCode(error);
      return {
        failure: code === 'noResponse' || code === 'internalError' ? 'unconfirmed' : 'refused',
      };
    }
  }

  stopTracking(): void {
    for (const cleanup of this.cleanups.splice(0)) cleanup();
  }

  /** After a failure, the next interval tries again. */
  private async reportPosition(): Promise<void> {
    const { alarmId, position } = this;
    if (!alarmId || position === this.reportedPosition) return;
    try {
      await this.api.PATCH('/api/v1/alarms/{alarmId}', {
        params: { path: { alarmId } },
        body: { position },
      });
      this.reportedPosition = position;
    } catch (error) {
      if (['alarmClosed', 'unauthenticated', 'notFound'].includes(getErrorCode(error)))
        this.stopTracking();
    }
  }
}
