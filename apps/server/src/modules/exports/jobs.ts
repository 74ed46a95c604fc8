import type { AnyJob } from "../../infrastructure/jobs/job";
import { DELETE_EXPORT_FILES_JOB } from "./exportFiles";
import { RENDER_EXPORT_JOB } from "./renderJob";

export const EXPORT_JOBS: readonly AnyJob[] = [RENDER_EXPORT_JOB, DELETE_EXPORT_FILES_JOB];
