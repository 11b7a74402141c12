// Values that look arbitrary and are the same on every run.
import { hash } from 'node:crypto';

/** 32 hex digits. */
export const hexId = (...parts) => hash('md5', parts.join('|'));

/** A number from 0 up to 1. */
export const fraction = (...parts) => parseInt(hexId(...parts).slice(0, 8), 16) / 2 ** 32;

export const asUuid = (hex) => hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** Builds a value when it is first asked for, so that a test pays only for the services it calls. */
export function lazily(build) {
  let value;
  return () => (value ??= build());
}
