import type { Stage } from '../stage';
import { type Case, shootCases } from './notLoaded';

const CHART = /^Open chart/;
const ALL_THREADS = /^Search or see all/;

const PROVIDER_CASES: Case[] = [
  { screen: 'day', request: /\/schedule\/day/, taps: [] },
  { screen: 'week', request: /\/schedule\/week/, taps: [/^Availability/] },
  { screen: 'brief', request: /\/brief/, taps: [/3 topics/] },
  {
    screen: 'write-summary',
    request: /\/draft/,
    taps: [/Camille/, /^Summary and note/],
  },
  { screen: 'members', request: /\/charts/, taps: [/^Your members/] },
  { screen: 'chart', request: /\/charts\//, taps: [CHART] },
  { screen: 'cautions', request: /\/cautions/, taps: [CHART] },
  { screen: 'chart-records', request: /\/records/, taps: [CHART] },
  { screen: 'chart-plan', request: /\/plan/, taps: [CHART, /^Plan/] },
  { screen: 'chart-journal', request: /\/journal/, taps: [CHART, /^Journal/] },
  { screen: 'chart-visits', request: /\/visits/, taps: [CHART, /^Visits/] },
  { screen: 'action-item', request: /\/plan/, taps: [CHART, /^Add an action/] },
  {
    screen: 'refill-queue',
    request: /\/refill-queue(?!\/)/,
    taps: [/refill/i],
  },
];

const COORDINATOR_CASES: Case[] = [
  { screen: 'inbox', request: /\/inbox|\/refills/, taps: [] },
  { screen: 'thread', request: /\/thread\?/, taps: [/^Camille/] },
  { screen: 'assignment', request: /\/inbox\/[\da-f]{8}/, taps: [/^Camille/] },
  { screen: 'notes', request: /\/notes/, taps: [/^Camille/, /^Notes/] },
  {
    screen: 'details',
    request: /\/appointments\?/,
    taps: [/^Camille/, /^Details/],
  },
  {
    screen: 'saved-replies',
    request: /\/saved-replies/,
    taps: [/^Camille/, /^Saved replies/],
  },
  {
    screen: 'hand-over',
    request: /\/coordinators/,
    taps: [/^Ari/, /^Hand over/],
  },
  { screen: 'refills', request: /\/refills\?/, taps: [/^See all refill/] },
  { screen: 'threads', request: /view=mine/, taps: [ALL_THREADS, /^Mine/] },
  { screen: 'book-for-member', request: /\/inbox\?/, taps: [/^Book for/] },
  { screen: 'to-phone', request: /\/to-phone/, taps: [/^Members to phone/] },
];

const EDITOR_CASES: Case[] = [
  { screen: 'articles', request: /\/editor\/articles/, taps: [] },
  { screen: 'reported', request: /\/editor\/comments/, taps: [/^Reported/] },
  {
    screen: 'edit-article',
    request: /\/editor\/articles\//,
    taps: [/^When is period pain/],
  },
];

export const scene = async (stage: Stage) => {
  await shootCases(stage, 'okafor', PROVIDER_CASES);
  await shootCases(stage, 'tess', COORDINATOR_CASES);
  await shootCases(stage, 'ines', EDITOR_CASES);
};
