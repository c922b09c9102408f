import { useCallback, useEffect, useRef, useState } from 'react';
import { watchFixes } from '../../../store/positionStore';
import { isMoving } from '../position/fixRules';

export const RESUME_FOLLOWING_DELAY_MS = 10_000;

interface CameraFollowing {
  isFollowing: boolean;
  stopFollowing: () => void;
  resumeFollowing: () => void;
}

/** After a pan, following resumes by itself only in a moving vehicle: a parked crew is reading. */
export function useCameraFollowing(): CameraFollowing {
  const [isFollowing, setIsFollowing] = useState(true);
  const lastPanAtRef = useRef(0);

  useEffect(() => {
    if (!isFollowing) {
      return watchFixes(fix => {
        if (isMoving(fix) && Date.now() - lastPanAtRef.current >= RESUME_FOLLOWING_DELAY_MS) {
          setIsFollowing(true);
        }
      });
    }
  }, [isFollowing]);

  return {
    isFollowing,
    stopFollowing: useCallback(() => {
      lastPanAtRef.current = Date.now();
      setIsFollowing(false);
    }, []),
    resumeFollowing: useCallback(() => setIsFollowing(true), []),
  };
}
