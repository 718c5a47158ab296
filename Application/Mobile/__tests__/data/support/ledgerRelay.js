// An in-memory model of the relay's HTTP interface and allowance ledger, with injectable faults.
// queue.relay.test.js runs the same client against the real relay.
import { HTTP_STATUS_BY_ERROR_CODE } from '@pocketcue/contract/errors.js';
import { FREE_ACTIONS_PER_MONTH } from '@pocketcue/contract/limits.js';
import { structureRequestSchema } from '@pocketcue/contract/requests.js';
import { DateTime } from 'luxon';
import { RESULTS, TRANSCRIPTION } from './results';

export const JOB_DURATION_MS = 2000;

const createErrorResponse = (code, fields) => ({
  status: HTTP_STATUS_BY_ERROR_CODE[code],
  headers: { 'Retry-After': '1' },
  body: { status: 'error', code, message: `Relay message for ${code}`, ...fields },
});

export class LedgerRelay {
  /** `{ route, headers, body }` of each request. */
  requests = [];
  /** One per submission: an error code, 'malformedResult', 'lostRequest' or 'lostResponse'. */
  faults = [];
  /** Months by result ID. A result carries its ID as its title or subject. */
  charges = new Map();
  jobs = new Map();
  isReachable = true;
  isSubscribed = false;
  periodMonth = '';
  submissionCount = 0;

  listRequests(routePrefix) {
    return this.requests.filter(({ route }) => route.startsWith(routePrefix));
  }

  spendActions(count) {
    for (let index = 0; index < count; index += 1) {
      this.charges.set(`spent-${index}`, DateTime.now().toFormat('yyyy-MM'));
    }
  }

  getUsage(reservedCount = 0) {
    const { periodMonth, isSubscribed } = this;
    const chargedCount = [...this.charges.values()].filter((month) => month === periodMonth).length;
    const advancedUsed = chargedCount + reservedCount;
    return { periodMonth, advancedUsed, limit: FREE_ACTIONS_PER_MONTH, unlimited: isSubscribed };
  }

  finishJobs() {
    for (const job of this.jobs.values()) {
      if (job.isFinished || job.finishesAt > Date.now()) continue;
      job.isFinished = true;
      if (job.type && !job.errorCode) this.charges.set(job.resultId, job.periodMonth);
    }
  }

  getJobResponse(job) {
    if (!job) return createErrorResponse('not_found');
    if (!job.isFinished) return { status: 202, body: { step: 'structuring', progress: 0.5 } };
    if (job.errorCode) return createErrorResponse(job.errorCode);
    if (!job.type) return { body: TRANSCRIPTION };
    const result = { ...RESULTS[job.type], title: job.resultId, subject: job.resultId };
    if (job.hasTranscript) result.sourceText = null;
    const resultJson = job.fault === 'malformedResult' ? '{"title": ' : JSON.stringify(result);
    return { body: { resultJson, usage: this.getUsage() } };
  }

  submitJob(key, { type, transcript }) {
    const fault = this.faults.shift();
    if (fault === 'lostRequest') return null;
    if (fault === 'overloaded') return createErrorResponse(fault);

    if (!this.jobs.has(key) || this.jobs.get(key).errorCode) {
      const reservedJobs = [...this.jobs.values()].filter((job) => job.type && !job.isFinished);
      const usage = this.getUsage(reservedJobs.length);
      if (!usage.unlimited && usage.advancedUsed >= usage.limit) {
        return createErrorResponse('quota_exceeded', { usage });
      }
      this.submissionCount += 1;
      this.jobs.set(key, {
        type,
        fault,
        errorCode: fault in HTTP_STATUS_BY_ERROR_CODE ? fault : null,
        hasTranscript: Boolean(transcript),
        resultId: `result-${this.submissionCount}`,
        periodMonth: this.periodMonth,
        finishesAt: Date.now() + JOB_DURATION_MS,
      });
    }
    return fault === 'lostResponse' ? null : this.getJobResponse(this.jobs.get(key));
  }

  cancelJob(key) {
    if (!this.jobs.has(key)) return createErrorResponse('not_found');
    this.charges.delete(this.jobs.get(key).resultId);
    this.jobs.delete(key);
    return { body: { refunded: true, usage: this.getUsage() } };
  }

  /** Returns `{ status, headers, body }`, or null to drop the connection. */
  routeRequest({ route, headers, body }) {
    const jobKey = route.split('/')[2];
    switch (route.replace(/jobs\/[^/]+/, 'jobs/KEY')) {
      case 'POST /structure':
        return this.submitJob(headers['Idempotency-Key'], structureRequestSchema.parse(body));
      case 'POST /transcribe':
        return this.submitJob(headers['Idempotency-Key'], {});
      case 'POST /entitlement/verify':
        this.isSubscribed = body.receipt === 'valid';
        return { body: { active: this.isSubscribed, productId: null, expiresAt: null } };
      case 'GET /usage':
        return { body: this.getUsage() };
      case 'GET /jobs/KEY':
        return this.getJobResponse(this.jobs.get(jobKey));
      case 'DELETE /jobs/KEY':
        return this.cancelJob(jobKey);
      case 'DELETE /jobs/KEY/result':
        this.jobs.delete(jobKey);
        return { status: 204 };
      case 'DELETE /jobs':
        this.jobs.clear();
        return { status: 204 };
      default:
        return createErrorResponse('not_found');
    }
  }

  fetch = async (url, { method, headers, body, signal }) => {
    if (signal.aborted || !this.isReachable) throw new TypeError('Network request failed');
    const request = {
      route: `${method} ${new URL(url).pathname}`,
      headers,
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    this.requests.push(request);
    const month = DateTime.now().setZone(headers['X-Time-Zone']).toFormat('yyyy-MM');
    if (month > this.periodMonth) this.periodMonth = month;
    this.finishJobs();

    const response = this.routeRequest(request);
    if (!response) throw new TypeError('The connection was reset');
    return {
      status: response.status ?? 200,
      headers: new Headers(response.headers),
      text: async () => JSON.stringify(response.body) ?? '',
      json: async () => response.body,
    };
  };
}
