import { isCancel, type AxiosError } from 'axios'

/** For the log. The error itself holds its request, with keys and coordinates. */
export function whyUnanswered(error: AxiosError): string {
  const { message, code } = error
  return isCancel(error) ? 'no answer in time' : `no answer (${message || code})`
}
