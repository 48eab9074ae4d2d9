openapi: 3.1.0
info:
  title: Twonook API
  version: 1.0.0
  description: The HTTP API. Socket.IO payloads are among the schema components.
paths:
  /health:
    get:
      operationId: getHealth
      description: Answers 503 unless PostgreSQL and Redis both respond.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
          description: Technical English, for logs.
        attemptsLeft:
          type: integer
        retryAfterSec:
          type: integer
      required:
      - code
      - detail
    ErrorCode:
      type: string
      enum:
      - invalid_request
      - not_authenticated
      - session_replaced
      - rate_limited
      - internal_error
      - payload_too_large
      - not_found
      - email_invalid
      - code_incorrect
      - code_expired
      - too_many_attempts
      - code_unknown
      - own_code
      - partner_already_paired
      - already_paired
      - device_key_required
      - not_paired
      - pair_changed
      - key_changed
      - unsend_window_closed
      - blob_missing
      - blob_exists
      - quota_exceeded
      - subscription_required
      - purchase_invalid
      - purchase_pending
      - purchase_in_use
      - store_unavailable
      - call_not_found
      - call_ended
    Health:
      type: object
      description: Fields are snake_case in Python, and camelCase in JSON and in the
        OpenAPI file.
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
