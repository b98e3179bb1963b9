import { queueNotice } from '../builders/notices';

export const tell = async (clinic, person, subject?) => {
  await queueNotice(clinic.context, person, subject);
  await clinic.runJobs();
};

export const turn = (person, name, isOn) =>
  person.patch('/notice-switches', { name, isOn });

export const unreadOf = async person => (await person.get('/notices')).body;
