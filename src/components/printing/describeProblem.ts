import {formatOrderNumber} from '../../domain/orders/numbers';
import type {JobDetails} from '../../domain/printing/jobs';
import {formatCount} from '../../domain/text';

export function describeProblem({job, order, syncState}: JobDetails): string {
  const number = formatOrderNumber(order);
  if (job.kind === 'receipt') {
    return `The receipt for ${number} did not print`;
  }
  if (job.sentContent) {
    return `The kitchen has not received the change to ${number}`;
  }
  return syncState === 'synced'
    ? `The kitchen has not received the ticket for ${number}`
    : `The kitchen has not received order ${number}`;
}

export function describeRemedy({job, printer}: JobDetails): string {
  if (!printer) {
    return 'It has not synced, and this device has no kitchen printer. Tell the kitchen yourself.';
  }
  return job.mayHavePrinted
    ? `${printer.name} stopped partway. See what came out before you print again.`
    : `${printer.name} did not answer. Check that the printer is on and connected.`;
}

/** Names the kitchen's problems in preference to receipts. `problems` must not be empty. */
export function summarizeProblems(problems: JobDetails[]): string {
  const tickets = problems.filter(({job}) => job.kind === 'kitchenTicket');
  const urgentProblems = tickets.length > 0 ? tickets : problems;
  const orderCount = new Set(urgentProblems.map(({order}) => order.id)).size;
  if (orderCount === 1) {
    return describeProblem(urgentProblems[0]);
  }
  return tickets.length > 0
    ? `The kitchen has not received ${formatCount(orderCount, 'order')}`
    : `${formatCount(orderCount, 'receipt')} did not print`;
}
