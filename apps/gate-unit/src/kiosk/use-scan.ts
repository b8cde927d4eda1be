import { type Credential, type GateVerdict, gateVerdictSchema } from '@homeward/contracts/access';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { useEffect } from 'react';
import { getErrorCode, sendRequest } from '../api';
import { type GateDependencies, useDependencies } from '../dependencies';
import type { Status } from '../ui/status-overlay';
import { CHECKING_STATUS, getVerdictStatus } from './verdicts';

const VERDICT_DISPLAY_MS = 4_000;

interface Scan {
  isBusy: boolean;
  /** Set while a request runs, and for a few seconds after it. */
  status: Status | undefined;
  submitCredential: (credential: Credential) => void;
  dismissVerdict: () => void;
}

async function requestVerdict(
  dependencies: GateDependencies,
  credential: Credential,
): Promise<GateVerdict> {
  try {
    return await sendRequest(dependencies, '/scans', gateVerdictSchema, {
      requestId: nanoid(),
      credential,
    });
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'invalidRequest') return { result: 'denied', denialReason: 'unknownCredential' };
    return { result: code === undefined || code === 'internalError' ? 'timeout' : 'failed' };
  }
}

export function useScan(onDoorOpened: () => void): Scan {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const {
    data: verdict,
    isPending,
    mutate,
    reset,
  } = useMutation({
    mutationFn: (credential: Credential) => requestVerdict(dependencies, credential),
    onSuccess({ result }) {
      dependencies.playSound(result === 'ok' ? 'success' : 'failure');
      if (result === 'ok') onDoorOpened();
      // The cause can be a lost connection or a revoked key, which the site query then shows.
      else void queryClient.invalidateQueries();
    },
  });

  useEffect(() => {
    if (!verdict) return undefined;
    const timer = setTimeout(reset, VERDICT_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [verdict, reset]);

  if (isPending)
    return {
      isBusy: true,
      status: CHECKING_STATUS,
      submitCredential: () => undefined,
      dismissVerdict: () => undefined,
    };
  return {
    isBusy: false,
    status: verdict && getVerdictStatus(verdict),
    submitCredential: mutate,
    dismissVerdict: reset,
  };
}
