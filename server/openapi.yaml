openapi: 3.0.3
info:
  title: Roundcall API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Deletes the account and revokes all of its tokens. Store billing
        continues.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/request-code:
    post:
      operationId: requestCode
      description: Mails a sign-in code. The response is the same whether or not an
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/signout:
    post:
      operationId: signOut
      description: Revokes the token of this request. Other devices stay signed in.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchanges a code for a session token, creating the account on first
        sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /entitlement:
    get:
      operationId: getEntitlement
      description: Whether the account has Premium, and until when.
      tags:
      - entitlement
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Succeeds if this instance can reach the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications/app-store:
    post:
      operationId: receiveAppStoreNotification
      description: App Store Server Notifications V2, authenticated by Apple's signature.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications/play-store:
    post:
      operationId: receivePlayStoreNotification
      description: Real-time developer notifications, authenticated by Pub/Sub's bearer
        token.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlayStoreNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases:
    post:
      operationId: linkPurchase
      description: Verifies a purchase with its store and moves it to this account.
        422 is final.
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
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
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /voices:
    get:
      operationId: listVoices
      description: The downloadable trainer voices.
      tags:
      - voices
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Voice'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /voices/{id}/pack:
    get:
      operationId: getVoicePack
      description: The zip file with the manifest and every clip.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - voices
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /voices/{id}/sample:
    get:
      operationId: getVoiceSample
      description: A few seconds of the voice.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - voices
      responses:
        '200':
          content:
            audio/wav:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AppStoreNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
      required:
      - signedPayload
    CodeEnum:
      enum:
      - invalid_request
      - invalid_code
      - invalid_purchase
      - not_authenticated
      - not_found
      - body_too_large
      - rate_limited
      - unavailable
      type: string
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Entitlement:
      type: object
      properties:
        premium:
          type: boolean
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - expiresAt
      - premium
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/CodeEnum'
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties: {}
      required:
      - code
      - message
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    LoginCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: 6 digits. Spaces and hyphens are ignored.
      required:
      - code
      - email
    PlayStoreNotificationRequest:
      type: object
      properties:
        message:
          $ref: '#/components/schemas/PushMessageRequest'
      required:
      - message
    PurchaseRequest:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/StoreEnum'
        proof:
          type: string
          minLength: 1
          description: StoreKit's signed transaction (JWS), or Play Billing's purchase
            token.
      required:
      - proof
      - store
    PushMessageRequest:
      type: object
      properties:
        data:
          type: string
          minLength: 1
      required:
      - data
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    StoreEnum:
      enum:
      - app_store
      - play_store
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
      - id
    Voice:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        version:
          type: integer
          readOnly: true
        size:
          type: integer
          readOnly: true
          description: The size of the pack in bytes.
        checksum:
          type: string
          readOnly: true
          description: The MD5 of the pack, in hexadecimal.
      required:
      - checksum
      - description
      - id
      - name
      - size
      - version
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
