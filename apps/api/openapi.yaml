openapi: 3.1.0
info:
  title: Twonook API
  version: 1.0.0
  description: The HTTP API. Socket.IO payloads are among the schema components.
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountUpdate'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteAccount
      description: Deletes the account with its keys, pair, envelopes and blobs.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/email:
    post:
      operationId: requestSignInCode
      description: Sends a six-digit code, whether or not the address has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/session:
    delete:
      operationId: deleteSession
      description: 'Signs out: revokes the token, closes its socket and removes its
        push tokens.'
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Exchanges the code for a session token, and revokes the account's
        previous token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /blobs/{key}:
    get:
      operationId: downloadBlob
      description: Returns the ciphertext to a member of the uploader's pair, or `blob_missing`.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blobs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: uploadBlob
      description: Stores at most 104,857,600 bytes of ciphertext. A key in use gives
        `blob_exists`.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blobs
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteBlob
      description: Deletes a blob that the account uploaded, or gives `blob_missing`.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blobs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /calls:
    post:
      operationId: startCall
      description: Ring the partner. If the partner's call is ringing, answer and
        return that call.
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartCall'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinedCall'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /calls/{id}/answer:
    post:
      operationId: answerCall
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinedCall'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /calls/{id}/end:
    post:
      operationId: endCall
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EndCall'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /calls/{id}/ringing:
    post:
      operationId: reportCallRinging
      description: Also returns the ICE servers, so that the callee can connect as
        soon as it answers.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinedCall'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /calls/current:
    get:
      operationId: getCurrentCall
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentCall'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /calls/ended:
    get:
      operationId: listEndedCalls
      parameters:
      - in: query
        name: pairId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: startedAfter
        schema:
          type: string
          format: date-time
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EndedCalls'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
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
  /keys:
    put:
      operationId: registerDeviceKey
      description: A new key deletes the envelopes addressed to the old one. A repeat
        keeps its id.
      tags:
      - keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceKeyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceKey'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pair:
    get:
      operationId: getPair
      description: Returns the active pair, or `not_paired`.
      tags:
      - pair
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pair'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: dissolvePair
      description: Succeeds also without an active pair. Another active pair gives
        `pair_changed`.
      parameters:
      - in: query
        name: pairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pair
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pair/code:
    post:
      operationId: createPairingCode
      description: Creates a code that is valid for 10 minutes, and invalidates the
        previous one.
      tags:
      - pair
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingCode'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pair/join:
    post:
      operationId: joinPair
      tags:
      - pair
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pair'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /push/apns-token:
    put:
      operationId: registerApnsToken
      description: Registers an iPhone's alert or VoIP token, and removes it from
        any other account.
      tags:
      - push
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApnsToken'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /push/stream-token:
    post:
      operationId: issueStreamToken
      description: |-
        Returns the session's bearer token for `GET /push/stream`, an Android phone's pushes.

        That stream sends `message`, `ring` and `cancel` as Server-Sent Events, and replays those
        that follow `Last-Event-ID`. The token authorizes nothing else.
      tags:
      - push
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StreamToken'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /subscription:
    get:
      operationId: getSubscription
      description: Returns the entitlement. Unlike `GET /account`, it asks the store
        about a stale one.
      tags:
      - subscription
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: verifyPurchase
      description: |-
        Verifies a purchase with its store and binds it to the account.

        Gives `purchase_invalid`, `purchase_pending`, `purchase_in_use` or `store_unavailable`.
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseProof'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        locale:
          enum:
          - en
          - ar
          - cs
          - da
          - de
          - el
          - es
          - fi
          - fr
          - he
          - hi
          - id
          - it
          - ja
          - ko
          - nl
          - pl
          - pt-BR
          - ru
          - sv
          - tr
          - uk
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: b9228cefb4055389
        deviceKeyId:
          type:
          - integer
          - 'null'
          readOnly: true
        entitlement:
          allOf:
          - $ref: '#/components/schemas/Entitlement'
          readOnly: true
      required:
      - deviceKeyId
      - email
      - entitlement
      - id
      - locale
    AccountUpdate:
      type: object
      properties:
        locale:
          enum:
          - en
          - ar
          - cs
          - da
          - de
          - el
          - es
          - fi
          - fr
          - he
          - hi
          - id
          - it
          - ja
          - ko
          - nl
          - pl
          - pt-BR
          - ru
          - sv
          - tr
          - uk
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: b9228cefb4055389
      required:
      - locale
    ApiError:
      description: A refusal. `detail` is technical English for logs.
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        attemptsLeft:
          type: integer
        retryAfterSec:
          type: integer
      required:
      - code
      - detail
      type: object
    ApnsToken:
      type: object
      properties:
        type:
          enum:
          - alert
          - voip
          type: string
          x-spec-enum-id: 516798faa3472aa5
        token:
          type: string
          pattern: ^[0-9a-fA-F]{16,512}$
        environment:
          enum:
          - sandbox
          - production
          type: string
          x-spec-enum-id: 1e8a9859ef5c2b8e
      required:
      - environment
      - token
      - type
    Call:
      type: object
      properties:
        id:
          type: string
          format: uuid
        callerId:
          type: string
          format: uuid
        kind:
          enum:
          - voice
          - video
          type: string
          x-spec-enum-id: d025c8e666a5f3a2
        status:
          enum:
          - calling
          - ringing
          - answered
          - ended
          type: string
          x-spec-enum-id: 726663a471861b98
        startedAt:
          type: string
          format: date-time
        answeredAt:
          type:
          - string
          - 'null'
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        endReason:
          enum:
          - completed
          - cancelled
          - unanswered
          - declined
          - busy
          - failed
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 1813603a52b17c21
        outcome:
          enum:
          - answered
          - missed
          - declined
          - failed
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 3b149f2e230ea022
      required:
      - answeredAt
      - callerId
      - endReason
      - endedAt
      - id
      - kind
      - outcome
      - startedAt
      - status
    CallChangedEvent:
      type: object
      properties:
        call:
          $ref: '#/components/schemas/Call'
      required:
      - call
    CurrentCall:
      type: object
      properties:
        call:
          oneOf:
          - $ref: '#/components/schemas/Call'
          - type: 'null'
      required:
      - call
    Cursor:
      description: A position among one sender's envelopes, ordered by key id and
        then sequence number.
      properties:
        senderKeyId:
          maximum: 4294967295
          minimum: 0
          type: integer
        sequenceNumber:
          maximum: 4294967295
          minimum: 0
          type: integer
      required:
      - senderKeyId
      - sequenceNumber
      type: object
    DeviceKey:
      type: object
      properties:
        publicKey:
          type: string
          contentEncoding: base64
          description: X25519, 32 bytes.
        signingPublicKey:
          type: string
          contentEncoding: base64
          description: Ed25519, 32 bytes.
        signature:
          type: string
          contentEncoding: base64
          description: Ed25519, 64 bytes.
        id:
          type: integer
      required:
      - id
      - publicKey
      - signature
      - signingPublicKey
    DeviceKeyRequest:
      type: object
      properties:
        publicKey:
          type: string
          contentEncoding: base64
          description: X25519, 32 bytes.
        signingPublicKey:
          type: string
          contentEncoding: base64
          description: Ed25519, 32 bytes.
        signature:
          type: string
          contentEncoding: base64
          description: Ed25519, 64 bytes.
      required:
      - publicKey
      - signature
      - signingPublicKey
    EndCall:
      type: object
      properties:
        reason:
          enum:
          - completed
          - cancelled
          - unanswered
          - declined
          - busy
          - failed
          type: string
          x-spec-enum-id: 1813603a52b17c21
      required:
      - reason
    EndedCalls:
      type: object
      properties:
        calls:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        hasMore:
          type: boolean
      required:
      - calls
      - hasMore
    Entitlement:
      type: object
      properties:
        status:
          enum:
          - none
          - trial
          - active
          - expired
          type: string
          x-spec-enum-id: 29bf6eb416f2ff7f
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
        willRenew:
          type: boolean
      required:
      - expiresAt
      - status
      - willRenew
    Envelope:
      description: An envelope as its recipient gets it.
      properties:
        id:
          format: uuid
          type: string
        pairId:
          format: uuid
          type: string
        kind:
          $ref: '#/components/schemas/EnvelopeKind'
        senderKeyId:
          maximum: 4294967295
          minimum: 0
          type: integer
        recipientKeyId:
          maximum: 4294967295
          minimum: 0
          type: integer
        sequenceNumber:
          maximum: 4294967295
          minimum: 0
          type: integer
        nonce:
          contentEncoding: base64
          type: string
        ciphertext:
          contentEncoding: base64
          type: string
        blobKey:
          format: uuid
          type: string
        senderId:
          format: uuid
          type: string
        sentAt:
          format: date-time
          type: string
      required:
      - id
      - pairId
      - kind
      - senderKeyId
      - recipientKeyId
      - sequenceNumber
      - nonce
      - ciphertext
      - senderId
      - sentAt
      type: object
    EnvelopeKind:
      enum:
      - message
      - receipt
      - typing
      - unsend
      - timer
      - callSignal
      - contentUpdate
      - keyUpdate
      title: EnvelopeKind
      type: string
    ErrorAcknowledgement:
      description: The acknowledgement of a refused socket event.
      properties:
        error:
          $ref: '#/components/schemas/ApiError'
      required:
      - error
      type: object
    ErrorCode:
      description: The stable reason for a refusal, which the app maps to translated
        text.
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
      title: ErrorCode
      type: string
    Expiration:
      description: Shortens the life of a message that the receipt's sender received.
      properties:
        envelopeId:
          format: uuid
          type: string
        deleteAt:
          format: date-time
          type: string
      required:
      - envelopeId
      - deleteAt
      type: object
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    IceServer:
      type: object
      properties:
        urls:
          type: array
          items:
            type: string
        username:
          type: string
        credential:
          type: string
      required:
      - credential
      - urls
      - username
    JoinRequest:
      type: object
      properties:
        code:
          type: string
          maxLength: 512
      required:
      - code
    JoinedCall:
      type: object
      properties:
        call:
          $ref: '#/components/schemas/Call'
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
      required:
      - call
      - iceServers
    NewEnvelopesEvent:
      description: The payload of `envelope:new`.
      properties:
        envelopes:
          items:
            $ref: '#/components/schemas/Envelope'
          type: array
      required:
      - envelopes
      type: object
    OutgoingEnvelope:
      description: The ciphertext is at most 96 KiB. Only kind `typing` has sequence
        number 0.
      properties:
        id:
          format: uuid
          type: string
        pairId:
          format: uuid
          type: string
        kind:
          $ref: '#/components/schemas/EnvelopeKind'
        senderKeyId:
          maximum: 4294967295
          minimum: 0
          type: integer
        recipientKeyId:
          maximum: 4294967295
          minimum: 0
          type: integer
        sequenceNumber:
          maximum: 4294967295
          minimum: 0
          type: integer
        nonce:
          contentEncoding: base64
          type: string
        ciphertext:
          contentEncoding: base64
          type: string
        blobKey:
          format: uuid
          type: string
        expirations:
          items:
            $ref: '#/components/schemas/Expiration'
          maxItems: 500
          type: array
      required:
      - id
      - pairId
      - kind
      - senderKeyId
      - recipientKeyId
      - sequenceNumber
      - nonce
      - ciphertext
      type: object
    Pair:
      type: object
      description: A pair as one of its members sees it.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - active
          - dissolved
          type: string
          x-spec-enum-id: 4e3de4ee8250df64
        partner:
          $ref: '#/components/schemas/Partner'
      required:
      - id
      - partner
      - status
    PairChangedEvent:
      type: object
      description: 'The payload of `pair:changed`: after pairing, unpairing, a deletion
        or a key change.'
      properties:
        pair:
          oneOf:
          - $ref: '#/components/schemas/Pair'
          - type: 'null'
      required:
      - pair
    PairingCode:
      type: object
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
        expiresInSec:
          type: integer
          readOnly: true
          description: For a countdown that does not depend on the phone's clock.
      required:
      - code
      - expiresAt
      - expiresInSec
    Partner:
      type: object
      properties:
        accountId:
          type: string
          format: uuid
        email:
          type: string
        deviceKey:
          $ref: '#/components/schemas/DeviceKey'
      required:
      - accountId
      - deviceKey
      - email
    PresenceEvent:
      type: object
      description: 'The payload of `presence`: whether the partner has an open socket.'
      properties:
        online:
          type: boolean
      required:
      - online
    PurchaseProof:
      type: object
      properties:
        store:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 9e14524ad698e4af
        token:
          type: string
          description: The App Store's transaction id, or Google Play's purchase token.
          maxLength: 2000
          pattern: ^[A-Za-z0-9_-][A-Za-z0-9._-]*$
      required:
      - store
      - token
    SendRequest:
      description: The payload of `envelope:send`. Its ciphertexts total at most 512
        KiB.
      properties:
        envelopes:
          items:
            $ref: '#/components/schemas/OutgoingEnvelope'
          maxItems: 100
          minItems: 1
          type: array
      required:
      - envelopes
      type: object
    SendResponse:
      description: The acknowledgement of `envelope:send`. `error` is for the first
        envelope with no result.
      properties:
        results:
          items:
            $ref: '#/components/schemas/SendResult'
          type: array
        error:
          $ref: '#/components/schemas/ApiError'
      required:
      - results
      type: object
    SendResult:
      description: An accepted envelope, and the acknowledgement of `envelope:unsend`.
      properties:
        id:
          format: uuid
          type: string
        sentAt:
          format: date-time
          type: string
      required:
      - id
      - sentAt
      type: object
    Session:
      type: object
      properties:
        token:
          type: string
        accountId:
          type: string
          format: uuid
      required:
      - accountId
      - token
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          maxLength: 512
        locale:
          enum:
          - en
          - ar
          - cs
          - da
          - de
          - el
          - es
          - fi
          - fr
          - he
          - hi
          - id
          - it
          - ja
          - ko
          - nl
          - pl
          - pt-BR
          - ru
          - sv
          - tr
          - uk
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: b9228cefb4055389
          default: en
      required:
      - email
    StartCall:
      type: object
      properties:
        id:
          type: string
          format: uuid
        pairId:
          type: string
          format: uuid
        kind:
          enum:
          - voice
          - video
          type: string
          x-spec-enum-id: d025c8e666a5f3a2
      required:
      - id
      - kind
      - pairId
    StreamToken:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    SyncRequest:
      description: The payload of `envelope:sync`. `cursor` confirms receipt; `pageAfter`
        only skips.
      properties:
        pairId:
          format: uuid
          type: string
        cursor:
          anyOf:
          - $ref: '#/components/schemas/Cursor'
          - type: 'null'
        pageAfter:
          anyOf:
          - $ref: '#/components/schemas/Cursor'
          - type: 'null'
      required:
      - pairId
      - cursor
      type: object
    SyncResponse:
      description: The acknowledgement of `envelope:sync`.
      properties:
        envelopes:
          items:
            $ref: '#/components/schemas/Envelope'
          type: array
        hasMore:
          type: boolean
        serverTime:
          format: date-time
          type: string
      required:
      - envelopes
      - hasMore
      - serverTime
      type: object
    UnsendRequest:
      description: The payload of `envelope:unsend`. `envelope` is the encrypted notice,
        of kind `unsend`.
      properties:
        targetEnvelopeId:
          format: uuid
          type: string
        envelope:
          $ref: '#/components/schemas/OutgoingEnvelope'
      required:
      - targetEnvelopeId
      - envelope
      type: object
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          maxLength: 512
        code:
          type: string
          maxLength: 512
      required:
      - code
      - email
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
