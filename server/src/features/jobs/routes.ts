import {
  jobLinePatchSchema,
  jobLineSchema,
  jobPatchSchema,
  newJobLineSchema,
  newJobNoteSchema,
  newJobSchema,
} from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { filterBy } from '../../records/filter';
import { recordRoutes, type Details } from '../../records/routes';
import { present } from '../../records/visibility';
import { createJob } from './create';
import { createJobLine, deleteJobLine, updateJobLine } from './lines';
import { jobLines, jobNotes, jobs, type JobRow } from './model';
import { createJobNote } from './notes';
import { deleteJob } from './remove';
import { updateJob } from './update';

const partsUsed: Details<JobRow> = {
  schema: z.object({ partsUsed: z.array(jobLineSchema.partial({ unitCostMinor: true })) }),
  async load(context, rows) {
    const found = await context.store.findAll(jobLines, {
      where: { jobId: rows.map(({ id }) => id) },
      order: ['createdAt', 'id'],
    });
    const lines = present(context, jobLines, found);
    return rows.map(job => ({ partsUsed: lines.filter(line => line.jobId === job.id) }));
  },
};

const ofOneJob = filterBy(jobLineSchema, 'jobId');

export const jobFeature: Feature = {
  async memberRoutes(app) {
    const jobRoutes = recordRoutes(app, jobs, partsUsed);
    jobRoutes.read();
    jobRoutes.create('jobs.write', newJobSchema, createJob);
    jobRoutes.update('jobs.work', jobPatchSchema, updateJob);
    jobRoutes.remove('jobs.write', deleteJob);

    const lineRoutes = recordRoutes(app, jobLines);
    lineRoutes.read(ofOneJob);
    lineRoutes.create('jobs.work', newJobLineSchema, createJobLine);
    lineRoutes.update('jobs.work', jobLinePatchSchema, updateJobLine);
    lineRoutes.remove('jobs.work', deleteJobLine);

    const noteRoutes = recordRoutes(app, jobNotes);
    noteRoutes.read(ofOneJob);
    noteRoutes.create('jobs.work', newJobNoteSchema, createJobNote);
  },
};
