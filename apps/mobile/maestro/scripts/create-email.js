/* global output */
output.email = `maestro-${Date.now()}@example.com`;
