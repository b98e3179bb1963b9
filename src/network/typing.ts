import type { NamedPerson } from '@andante/contract/chat';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../shared/services/services';
import { useSocket } from './SocketProvider';

const ANNOUNCE_EVERY_MS = 4000;
const SHOW_FOR_MS = 8000;

/** Call it on every keystroke. A lost announcement isn't repeated, as the next one follows soon. */
export const useAnnounceTyping = (memberId: string) => {
  const socket = useSocket();
  const { clock } = useServices();
  const announcedAt = useRef(0);
  const { mutate: announce } = useMutation({
    mutationFn: () => socket.request('thread:typing', { memberId }),
  });

  return () => {
    const now = clock.now().getTime();
    if (now - announcedAt.current >= ANNOUNCE_EVERY_MS) {
      announcedAt.current = now;
      announce();
    }
  };
};

/** Who else is writing in a thread. */
export const useTypists = (memberId: string): NamedPerson[] => {
  const socket = useSocket();
  const [typists, setTypists] = useState<NamedPerson[]>([]);

  useEffect(() => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();

    const stopShowing = (person: NamedPerson) => {
      clearTimeout(timers.get(person.id));
      if (timers.delete(person.id)) {
        setTypists(shown => shown.filter(({ id }) => id !== person.id));
      }
    };

    const show = (person: NamedPerson) => {
      if (!timers.has(person.id)) {
        setTypists(shown => [...shown, person]);
      }
      clearTimeout(timers.get(person.id));
      timers.set(
        person.id,
        setTimeout(() => stopShowing(person), SHOW_FOR_MS),
      );
    };

    const stops = [
      socket.on('thread:typing', typing => {
        if (typing.memberId === memberId) {
          show(typing.typist);
        }
      }),
      socket.on('message:new', message => {
        if (message.memberId === memberId) {
          stopShowing(message.sender);
        }
      }),
    ];
    return () => {
      stops.forEach(stop => stop());
      timers.forEach(timer => clearTimeout(timer));
    };
  }, [socket, memberId]);

  return typists;
};
