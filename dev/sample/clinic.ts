import { readFileSync } from 'node:fs';
import path from 'node:path';
import { applyClinicFile } from '../../server/src/clinic/applyClinicFile';
import { readClinicFile } from '../../server/src/clinic/readClinicFile';
import type { Sample } from './sample';

export const seedClinic = ({ db, now }: Sample) =>
  applyClinicFile(
    db,
    readClinicFile(readFileSync(path.join(__dirname, 'clinic.yaml'), 'utf8')),
    { now },
  );
