import { arrangeDay } from './arrangeDay';

const NOW = new Date('2027-01-07T10:40:00Z');

const visitAt = (hour: string, details = {}) => ({
  id: hour,
  status: 'booked',
  mode: 'virtual',
  start: `2027-01-07T${hour}:00:00Z`,
  end: `2027-01-07T${hour}:45:00Z`,
  delayMinutes: 0,
  arrivedAt: null,
  ...details,
});

test('someone in the waiting room comes before a visit left in progress', () => {
  const visits = [visitAt('10', { status: 'in_progress' }), visitAt('11')];

  expect(arrangeDay(visits, ['11'], NOW).first.id).toBe('11');
});

test('someone who is at the location comes before someone who is late', () => {
  const visits = [
    visitAt('10'),
    visitAt('11', { mode: 'in_person', arrivedAt: NOW }),
  ];

  expect(arrangeDay(visits, [], NOW).first.id).toBe('11');
});

test('with nobody waiting the next visit is first, and earlier ones run backward', () => {
  const visits = ['08', '09', '11', '12'].map(hour => visitAt(hour));

  expect(arrangeDay(visits, [], NOW)).toMatchObject({
    first: { id: '11' },
    later: [{ id: '12' }],
    earlier: [{ id: '09' }, { id: '08' }],
  });
});
