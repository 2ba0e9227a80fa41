openapi: 3.0.3
info:
  title: Poppyseed API
  version: '1'
paths:
  /account/comparison:
    post:
      operationId: compareStores
      description: Return the sales of each store that the account manages.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComparisonRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StoreSales'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/grant:
    post:
      operationId: issueGrant
      description: Exchange the account's password for a 15-minute grant to add and
        compare its stores.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Password'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Grant'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/stores:
    post:
      operationId: addStore
      description: Add a store to the account. Idempotent by the store's id.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdditionalStore'
        required: true
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreSetupResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/invitation/accept:
    post:
      operationId: acceptInvitation
      description: Redeem a code with a new account's password, or an existing account's
        current one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationAcceptance'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/invitation/preview:
    post:
      operationId: previewInvitation
      description: Check a code without redeeming it, and return what accepting it
        requires.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailedCode'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationPreview'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password/code:
    post:
      operationId: requestResetCode
      description: Mail a code if the address has an account. The response is the
        same if it has none.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Address'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password/reset:
    post:
      operationId: resetPassword
      description: Redeem a mailed code for a new password.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordReset'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: Exchange a refresh token for a new token pair.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-in:
    post:
      operationId: signIn
      description: Register a device and return its tokens and the account's store
        id, or null.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke the calling device.
      tags:
      - auth
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /bake-report:
    get:
      operationId: getBakeReport
      description: List each baked item's forecast, sales, waste and sell-outs over
        the last 28 days.
      tags:
      - bake-report
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BakeReport'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices:
    get:
      operationId: listDevices
      description: Return the store's signed-in devices, oldest first.
      tags:
      - devices
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SignedInDevice'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices/{device_id}/revoke:
    post:
      operationId: revokeDevice
      description: Sign out one of the store's devices, and withdraw the invitations
        sent from it.
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /exports:
    post:
      operationId: createExport
      description: Queue a CSV export. Repeating the request while it is unfinished
        creates nothing.
      tags:
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /exports/{id}:
    get:
      operationId: getExport
      description: Return an export's progress and, once it is ready, a newly signed
        link.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Answer 204 if the server can reach its database.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
  /invitations:
    get:
      operationId: listInvitations
      description: Return the store's invitations that have not been accepted.
      tags:
      - invitations
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: inviteManager
      description: Mail an invitation. Repeat the request to resend it with a new
        code.
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invitations/{invitation_id}:
    delete:
      operationId: withdrawInvitation
      description: Withdraw one of the store's invitations.
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders:
    get:
      operationId: searchOrders
      description: Search all of the store's orders by number, provisional number,
        name or phone.
      parameters:
      - in: query
        name: afterDate
        schema:
          type: string
          format: date
        description: The business date of the previous page's last order.
      - in: query
        name: afterNumber
        schema:
          type: integer
          maximum: 1000000000
          minimum: 0
          default: 0
        description: That order's number.
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - orders
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderSearchPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payments:
    post:
      operationId: createPayment
      description: Start an online payment. Returns its order, in which the payment
        has a QR payload.
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConfirmedRecord'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payments/{id}:
    get:
      operationId: getPayment
      description: Confirm a pending payment with the gateway, by its providerRef.
        Returns its order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConfirmedRecord'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payments/{id}/cancel:
    post:
      operationId: cancelPayment
      description: Cancel a payment, unless the customer has already paid. Returns
        its order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConfirmedRecord'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payments/{id}/refunds:
    post:
      operationId: refundPayment
      description: Refund an online payment through the gateway. Returns its order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Refund'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConfirmedRecord'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payments/webhook:
    post:
      operationId: receivePaymentWebhook
      description: Receive a payment's status from the gateway.
      parameters:
      - in: header
        name: Gateway-Signature
        schema:
          type: string
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GatewayPayment'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /photos:
    post:
      operationId: uploadPhoto
      description: Check, re-encode and store an item photo.
      tags:
      - photos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoUpload'
        required: true
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedPhoto'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /photos/{key}.jpg:
    get:
      operationId: getPhoto
      description: Return a photo. It needs no token, so that image loaders and proxies
        can cache it.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/period:
    get:
      operationId: getPeriodReport
      description: Report the store's sales, tenders, cash and waste over a range
        of business dates.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PeriodReport'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/trend:
    get:
      operationId: getSalesTrend
      description: Report only the sales of a range, to compare another period with.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: until
        schema:
          type: string
          format: date-time
        description: Omits later sales and refunds from `totals`.
      tags:
      - reports
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalesTrend'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /royalties:
    get:
      operationId: getRoyalties
      description: Return the current week's fees so far, and the issued statements,
        newest first.
      tags:
      - royalties
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Royalties'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /staff/{staff_id}/confirm-password:
    post:
      operationId: confirmManagerPassword
      description: Check the password of one of the store's managers, before the device
        resets their PIN.
      parameters:
      - in: path
        name: staff_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Password'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /stores:
    post:
      operationId: createStore
      description: Create the account's store. A repeated call returns the existing
        store's id.
      tags:
      - stores
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StoreSetup'
        required: true
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreSetupResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync:
    get:
      operationId: pullRecords
      description: Return one page of the records that changed after the cursor.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 500
      - in: query
        name: since
        schema:
          type: string
        description: The previous page's cursor.
      tags:
      - sync
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: pushChanges
      description: Apply a queue of changes in order, and return one result per change.
      parameters:
      - in: query
        name: isLastBatch
        schema:
          type: boolean
          default: false
        description: Whether the device would pull next. If so, it may get a page.
      - in: query
        name: since
        schema:
          type: string
        description: The device's cursor. One from before a restore is refused.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/restore:
    post:
      operationId: restoreRecords
      description: |-
        Merge records that the server confirmed before its database was restored.

        An order gets no result while the gateway has not answered for it. Send it again later.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The device's cursor. One from before a restore is refused.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /time-entries:
    get:
      operationId: listTimeEntries
      description: List the store's undeleted time entries in a range of business
        dates.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - time-entries
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TimeEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AdditionalStore:
      type: object
      properties:
        grant:
          type: string
          maxLength: 256
        store:
          $ref: '#/components/schemas/Store'
        copiesMenu:
          type: boolean
          description: Copies the menu, modifier groups, discounts and recipes of
            the device's store.
      required:
      - copiesMenu
      - grant
      - store
    Address:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    AppliedResult:
      type: object
      properties:
        changeId:
          type: string
          format: uuid
        outcome:
          enum:
          - applied
          type: string
          x-spec-enum-id: 7668d1c0bfd6ed39
        confirmed:
          $ref: '#/components/schemas/ConfirmedRecord'
      required:
      - changeId
      - confirmed
      - outcome
    BakeBatch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        doughBatchId:
          type: string
          format: uuid
          nullable: true
        qty:
          type: integer
          maximum: 500
          minimum: 1
        lostQty:
          type: integer
          maximum: 32767
          minimum: 0
        state:
          enum:
          - planned
          - boiling
          - baking
          - cancelled
          - done
          type: string
          x-spec-enum-id: 79c45171c7d3255e
        businessDate:
          type: string
          format: date
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
        boilSeconds:
          type: integer
          maximum: 32767
          minimum: 0
        ovenMinutes:
          type: integer
          maximum: 32767
          minimum: 0
        boilEndsAt:
          type: string
          format: date-time
          nullable: true
        ovenEndsAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
          nullable: true
        ovenStartAt:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        doneAt:
          type: string
          format: date-time
          nullable: true
      required:
      - approvedById
      - boilEndsAt
      - boilSeconds
      - businessDate
      - cancelledAt
      - createdAt
      - doneAt
      - doughBatchId
      - id
      - itemId
      - lostQty
      - ovenEndsAt
      - ovenMinutes
      - ovenStartAt
      - qty
      - staffId
      - startedAt
      - state
    BakeBatchChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - bakeBatch
          type: string
          x-spec-enum-id: 4b62d641399447df
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/BakeBatch'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    BakeBatchConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/BakeBatch'
        type:
          enum:
          - bakeBatch
          type: string
          x-spec-enum-id: 4b62d641399447df
      required:
      - record
      - revision
      - type
      - updatedAt
    BakeReport:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DailyResult'
      required:
      - results
    CashMovement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        kind:
          enum:
          - paid_in
          - paid_out
          - no_sale
          type: string
          x-spec-enum-id: 781e592d8b4c187a
        amountCents:
          type: integer
          maximum: 99999999
          minimum: 0
        reason:
          type: string
          maxLength: 200
        businessDate:
          type: string
          format: date
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - amountCents
      - approvedById
      - businessDate
      - createdAt
      - deviceId
      - id
      - kind
      - reason
      - staffId
    CashMovementChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - cashMovement
          type: string
          x-spec-enum-id: 0f6dbce539b1b66c
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/CashMovement'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    CashMovementConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/CashMovement'
        type:
          enum:
          - cashMovement
          type: string
          x-spec-enum-id: 0f6dbce539b1b66c
      required:
      - record
      - revision
      - type
      - updatedAt
    CashTotals:
      type: object
      properties:
        floatCents:
          type: integer
        salesCents:
          type: integer
          description: After change. Excludes tips.
        tipCents:
          type: integer
        refundCents:
          type: integer
          description: Includes returned tips and reversals.
        paidInCents:
          type: integer
        paidOutCents:
          type: integer
        expectedCents:
          type: integer
      required:
      - expectedCents
      - floatCents
      - paidInCents
      - paidOutCents
      - refundCents
      - salesCents
      - tipCents
    Category:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        deletedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - deletedAt
      - id
      - name
      - sortOrder
    CategoryChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - category
          type: string
          x-spec-enum-id: 330bc13e493e7e6a
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/Category'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    CategoryConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/Category'
        type:
          enum:
          - category
          type: string
          x-spec-enum-id: 330bc13e493e7e6a
      required:
      - record
      - revision
      - type
      - updatedAt
    Change:
      oneOf:
      - $ref: '#/components/schemas/StoreChange'
      - $ref: '#/components/schemas/DeviceChange'
      - $ref: '#/components/schemas/StaffMemberChange'
      - $ref: '#/components/schemas/CategoryChange'
      - $ref: '#/components/schemas/MenuItemChange'
      - $ref: '#/components/schemas/ModifierGroupChange'
      - $ref: '#/components/schemas/SoldOutFlagChange'
      - $ref: '#/components/schemas/DiscountPresetChange'
      - $ref: '#/components/schemas/OrderChange'
      - $ref: '#/components/schemas/RecipeChange'
      - $ref: '#/components/schemas/DoughBatchChange'
      - $ref: '#/components/schemas/BakeBatchChange'
      - $ref: '#/components/schemas/StockCountChange'
      - $ref: '#/components/schemas/DrawerSessionChange'
      - $ref: '#/components/schemas/CashMovementChange'
      - $ref: '#/components/schemas/TimeEntryChange'
      - $ref: '#/components/schemas/ForecastChange'
      discriminator:
        propertyName: type
        mapping:
          store: '#/components/schemas/StoreChange'
          device: '#/components/schemas/DeviceChange'
          staffMember: '#/components/schemas/StaffMemberChange'
          category: '#/components/schemas/CategoryChange'
          menuItem: '#/components/schemas/MenuItemChange'
          modifierGroup: '#/components/schemas/ModifierGroupChange'
          soldOutFlag: '#/components/schemas/SoldOutFlagChange'
          discountPreset: '#/components/schemas/DiscountPresetChange'
          order: '#/components/schemas/OrderChange'
          recipe: '#/components/schemas/RecipeChange'
          doughBatch: '#/components/schemas/DoughBatchChange'
          bakeBatch: '#/components/schemas/BakeBatchChange'
          stockCount: '#/components/schemas/StockCountChange'
          drawerSession: '#/components/schemas/DrawerSessionChange'
          cashMovement: '#/components/schemas/CashMovementChange'
          timeEntry: '#/components/schemas/TimeEntryChange'
          forecast: '#/components/schemas/ForecastChange'
    ChangeResult:
      oneOf:
      - $ref: '#/components/schemas/AppliedResult'
      - $ref: '#/components/schemas/RejectedResult'
      discriminator:
        propertyName: outcome
        mapping:
          applied: '#/components/schemas/AppliedResult'
          rejected: '#/components/schemas/RejectedResult'
    ComparisonRequest:
      type: object
      properties:
        grant:
          type: string
          maxLength: 256
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
      required:
      - endDate
      - grant
      - startDate
    ConfirmedRecord:
      oneOf:
      - $ref: '#/components/schemas/StoreConfirmedRecord'
      - $ref: '#/components/schemas/DeviceConfirmedRecord'
      - $ref: '#/components/schemas/StaffMemberConfirmedRecord'
      - $ref: '#/components/schemas/CategoryConfirmedRecord'
      - $ref: '#/components/schemas/MenuItemConfirmedRecord'
      - $ref: '#/components/schemas/ModifierGroupConfirmedRecord'
      - $ref: '#/components/schemas/SoldOutFlagConfirmedRecord'
      - $ref: '#/components/schemas/DiscountPresetConfirmedRecord'
      - $ref: '#/components/schemas/OrderConfirmedRecord'
      - $ref: '#/components/schemas/RecipeConfirmedRecord'
      - $ref: '#/components/schemas/DoughBatchConfirmedRecord'
      - $ref: '#/components/schemas/BakeBatchConfirmedRecord'
      - $ref: '#/components/schemas/StockCountConfirmedRecord'
      - $ref: '#/components/schemas/DrawerSessionConfirmedRecord'
      - $ref: '#/components/schemas/CashMovementConfirmedRecord'
      - $ref: '#/components/schemas/TimeEntryConfirmedRecord'
      - $ref: '#/components/schemas/ForecastConfirmedRecord'
      discriminator:
        propertyName: type
        mapping:
          store: '#/components/schemas/StoreConfirmedRecord'
          device: '#/components/schemas/DeviceConfirmedRecord'
          staffMember: '#/components/schemas/StaffMemberConfirmedRecord'
          category: '#/components/schemas/CategoryConfirmedRecord'
          menuItem: '#/components/schemas/MenuItemConfirmedRecord'
          modifierGroup: '#/components/schemas/ModifierGroupConfirmedRecord'
          soldOutFlag: '#/components/schemas/SoldOutFlagConfirmedRecord'
          discountPreset: '#/components/schemas/DiscountPresetConfirmedRecord'
          order: '#/components/schemas/OrderConfirmedRecord'
          recipe: '#/components/schemas/RecipeConfirmedRecord'
          doughBatch: '#/components/schemas/DoughBatchConfirmedRecord'
          bakeBatch: '#/components/schemas/BakeBatchConfirmedRecord'
          stockCount: '#/components/schemas/StockCountConfirmedRecord'
          drawerSession: '#/components/schemas/DrawerSessionConfirmedRecord'
          cashMovement: '#/components/schemas/CashMovementConfirmedRecord'
          timeEntry: '#/components/schemas/TimeEntryConfirmedRecord'
          forecast: '#/components/schemas/ForecastConfirmedRecord'
    Credentials:
      type: object
      properties:
        password:
          type: string
          maxLength: 256
        email:
          type: string
          maxLength: 254
        storeId:
          type: string
          format: uuid
          description: By default, the oldest of the account's stores.
        offersStores:
          type: boolean
          description: If several stores match, list them instead of signing in to
            the oldest.
      required:
      - email
      - password
    DailyResult:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        expectedQty:
          type: integer
          nullable: true
        soldQty:
          type: integer
          description: Excludes scheduled orders.
        bakedQty:
          type: integer
        wastedQty:
          type: integer
        isSoldOut:
          type: boolean
      required:
      - bakedQty
      - date
      - expectedQty
      - isSoldOut
      - itemId
      - soldQty
      - wastedQty
    DayForecast:
      type: object
      properties:
        date:
          type: string
          format: date
        expectedQty:
          type: number
          format: double
          description: Excludes scheduled orders.
        suggestedQty:
          type: integer
          description: Weighs a lost sale against waste.
        hourlyShares:
          type: array
          items:
            type: number
            format: double
          description: The fraction of the day's sales in each hour of the store's
            clock, 0 to 23.
      required:
      - date
      - expectedQty
      - hourlyShares
      - suggestedQty
    DayHours:
      type: object
      properties:
        isOpen:
          type: boolean
        opensAt:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        closesAt:
          type: string
          description: A time at or before opensAt is on the next day.
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - closesAt
      - isOpen
      - opensAt
    DaySales:
      type: object
      properties:
        date:
          type: string
          format: date
        totals:
          $ref: '#/components/schemas/SalesTotals'
      required:
      - date
      - totals
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 40
      required:
      - id
      - name
    DeviceChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - device
          type: string
          x-spec-enum-id: 12f3d4c6e392868d
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/Device'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    DeviceConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/Device'
        type:
          enum:
          - device
          type: string
          x-spec-enum-id: 12f3d4c6e392868d
      required:
      - record
      - revision
      - type
      - updatedAt
    Discount:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        kind:
          enum:
          - percent
          - amount
          type: string
          x-spec-enum-id: 43143754ade5f75e
        value:
          type: integer
          maximum: 9999999
          minimum: 1
          description: Cents, or thousandths of a percent.
        presetId:
          type: string
          format: uuid
          nullable: true
          description: Null for a custom discount.
        approvedById:
          type: string
          format: uuid
          nullable: true
      required:
      - approvedById
      - kind
      - name
      - presetId
      - value
    DiscountPreset:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 60
        kind:
          enum:
          - percent
          - amount
          type: string
          x-spec-enum-id: 43143754ade5f75e
        value:
          type: integer
          maximum: 9999999
          minimum: 1
          description: Cents, or thousandths of a percent.
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        deletedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - deletedAt
      - id
      - kind
      - name
      - sortOrder
      - value
    DiscountPresetChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - discountPreset
          type: string
          x-spec-enum-id: 44f298d82a9e353e
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/DiscountPreset'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    DiscountPresetConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/DiscountPreset'
        type:
          enum:
          - discountPreset
          type: string
          x-spec-enum-id: 44f298d82a9e353e
      required:
      - record
      - revision
      - type
      - updatedAt
    DoughBatch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recipeId:
          type: string
          format: uuid
        recipeSnapshot:
          $ref: '#/components/schemas/Formula'
        batchNumber:
          type: integer
          maximum: 32767
          minimum: 0
        flourKg:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
        expectedPieces:
          type: integer
          maximum: 2147483647
          minimum: 0
        state:
          enum:
          - mixed
          - bulk_proof
          - shaped
          - retarding
          - ready
          - discarded
          - used
          type: string
          x-spec-enum-id: 7849b6417a7ee3f1
        businessDate:
          type: string
          format: date
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
        discardReason:
          type: string
          nullable: true
          maxLength: 200
        mixedAt:
          type: string
          format: date-time
        bulkProofAt:
          type: string
          format: date-time
          nullable: true
        shapedAt:
          type: string
          format: date-time
          nullable: true
        retardStartAt:
          type: string
          format: date-time
          nullable: true
        readyAt:
          type: string
          format: date-time
          nullable: true
        discardedAt:
          type: string
          format: date-time
          nullable: true
        usedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - approvedById
      - batchNumber
      - bulkProofAt
      - businessDate
      - discardReason
      - discardedAt
      - expectedPieces
      - flourKg
      - id
      - mixedAt
      - readyAt
      - recipeId
      - recipeSnapshot
      - retardStartAt
      - shapedAt
      - staffId
      - state
      - usedAt
    DoughBatchChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - doughBatch
          type: string
          x-spec-enum-id: 6fb8d4acf39eade6
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/DoughBatch'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    DoughBatchConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/DoughBatch'
        type:
          enum:
          - doughBatch
          type: string
          x-spec-enum-id: 6fb8d4acf39eade6
      required:
      - record
      - revision
      - type
      - updatedAt
    DrawerSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        state:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
        businessDate:
          type: string
          format: date
        floatCents:
          type: integer
          maximum: 99999999
          minimum: 0
        openedAt:
          type: string
          format: date-time
        openedById:
          type: string
          format: uuid
        countedCents:
          type: integer
          maximum: 99999999
          minimum: 0
          nullable: true
        closedAt:
          type: string
          format: date-time
          nullable: true
        closedById:
          type: string
          format: uuid
          nullable: true
      required:
      - businessDate
      - closedAt
      - closedById
      - countedCents
      - deviceId
      - floatCents
      - id
      - openedAt
      - openedById
      - state
    DrawerSessionChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - drawerSession
          type: string
          x-spec-enum-id: 355819fd183866ca
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/DrawerSession'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    DrawerSessionConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/DrawerSession'
        type:
          enum:
          - drawerSession
          type: string
          x-spec-enum-id: 355819fd183866ca
      required:
      - record
      - revision
      - type
      - updatedAt
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
          description: Text to show to the user as is.
      required:
      - code
      - message
    Export:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - queued
          - running
          - ready
          - failed
          type: string
          x-spec-enum-id: 9c335faefb3d3a84
        progressPct:
          type: integer
        downloadPath:
          type: string
          nullable: true
          description: Null until the file is ready. Needs no Bearer token, and expires
            in 10 minutes.
      required:
      - downloadPath
      - id
      - progressPct
      - status
    ExportRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        kind:
          enum:
          - orders
          - item_sales
          - tax
          - hours
          type: string
          x-spec-enum-id: e51dccd5c051143b
      required:
      - endDate
      - kind
      - startDate
    FirstManager:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          maxLength: 60
        pinHash:
          type: string
          pattern: ^pbkdf2_sha256\$[1-9]\d{0,4}\$[0-9a-f]{32}\$[0-9a-f]{64}$
          maxLength: 128
      required:
      - displayName
      - id
      - pinHash
    Forecast:
      type: object
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        historyDayCount:
          type: integer
          maximum: 32767
          minimum: 0
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayForecast'
      required:
      - days
      - historyDayCount
      - id
      - itemId
    ForecastChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - forecast
          type: string
          x-spec-enum-id: 30883b095af66541
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/Forecast'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    ForecastConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/Forecast'
        type:
          enum:
          - forecast
          type: string
          x-spec-enum-id: 30883b095af66541
      required:
      - record
      - revision
      - type
      - updatedAt
    Formula:
      type: object
      description: The part of a recipe that a dough batch keeps a copy of.
      properties:
        name:
          type: string
          maxLength: 80
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/Ingredient'
          maxItems: 30
        pieceWeightG:
          type: integer
          maximum: 5000
          minimum: 1
        minRetardH:
          type: integer
          maximum: 168
          minimum: 0
        maxRetardH:
          type: integer
          maximum: 168
          minimum: 0
      required:
      - ingredients
      - maxRetardH
      - minRetardH
      - name
      - pieceWeightG
    GatewayPayment:
      type: object
      properties:
        providerRef:
          type: string
          maxLength: 200
        status:
          enum:
          - pending
          - captured
          - failed
          type: string
          x-spec-enum-id: ed966d6394b183fa
        amountCents:
          type: integer
          maximum: 1000000000
          minimum: 0
          description: Includes the tip.
      required:
      - amountCents
      - providerRef
      - status
    Grant:
      type: object
      properties:
        grant:
          type: string
          maxLength: 256
      required:
      - grant
    HourSales:
      type: object
      properties:
        hour:
          type: integer
          description: 0 to 23, in the store's time zone.
        grossCents:
          type: integer
        orderCount:
          type: integer
      required:
      - grossCents
      - hour
      - orderCount
    Ingredient:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        bakersPct:
          type: string
          description: A decimal percentage of the flour weight.
          pattern: ^[0-9]{1,3}(\.[0-9]{1,3})?$
        isFlour:
          type: boolean
          description: Whether it is a share of the flour. If absent, its name decides.
      required:
      - bakersPct
      - name
    Invitation:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        displayName:
          type: string
          maxLength: 60
        staffMemberId:
          type: string
          format: uuid
          nullable: true
          description: An existing manager, or null for someone new.
        id:
          type: string
          format: uuid
        sentAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        isRedeemable:
          type: boolean
          description: False once it has expired or has had too many wrong codes.
      required:
      - displayName
      - email
      - expiresAt
      - id
      - isRedeemable
      - sentAt
      - staffMemberId
    InvitationAcceptance:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 64
        password:
          type: string
          maxLength: 256
        pinHash:
          type: string
          pattern: ^pbkdf2_sha256\$[1-9]\d{0,4}\$[0-9a-f]{32}\$[0-9a-f]{64}$
      required:
      - code
      - email
      - password
    InvitationPreview:
      type: object
      properties:
        storeId:
          type: string
          format: uuid
          nullable: true
          description: Null for a new franchisee.
        storeName:
          type: string
          nullable: true
        hasAccount:
          type: boolean
        needsPin:
          type: boolean
      required:
      - hasAccount
      - needsPin
      - storeId
      - storeName
    InvitationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        displayName:
          type: string
          maxLength: 60
        staffMemberId:
          type: string
          format: uuid
          nullable: true
          description: An existing manager, or null for someone new.
        invitedById:
          type: string
          format: uuid
      required:
      - displayName
      - email
      - invitedById
      - staffMemberId
    ItemSales:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        name:
          type: string
        qty:
          type: integer
        grossCents:
          type: integer
      required:
      - grossCents
      - itemId
      - name
      - qty
    LineModifier:
      type: object
      properties:
        optionId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        priceDeltaCents:
          type: integer
          maximum: 9999999
          minimum: -9999999
        isPreparation:
          type: boolean
          default: false
        stockItemId:
          type: string
          format: uuid
          nullable: true
          default: null
      required:
      - name
      - optionId
      - priceDeltaCents
    MailedCode:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 64
      required:
      - code
      - email
    MenuItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        priceCents:
          type: integer
          maximum: 9999999
          minimum: 0
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        active:
          type: boolean
        bakedProduct:
          type: boolean
        illustration:
          enum:
          - bagel-plain
          - bagel-everything
          - bagel-sesame
          - bagel-poppy
          - bagel-cinnamon-raisin
          - bagel-onion
          - bagel-salt
          - bagel-whole-wheat
          - bagel-cheese
          - bagel-blueberry
          - bagel-egg
          - bagel-pumpernickel
          - dozen
          - sandwich-egg
          - sandwich-lox
          - sandwich-deli
          - spread
          - coffee
          - iced-coffee
          - tea
          - juice
          - cookie
          type: string
          x-spec-enum-id: fde45a05e803f709
        photoKey:
          type: string
          format: uuid
          nullable: true
          default: null
        taxClass:
          enum:
          - taxable
          - taxable_if_prepared
          - exempt
          type: string
          x-spec-enum-id: 918c15583038c5cc
          default: taxable
        allergens:
          type: array
          items:
            enum:
            - wheat
            - sesame
            - milk
            - egg
            - fish
            - shellfish
            - soy
            - peanut
            - tree_nut
            type: string
            x-spec-enum-id: 154abd415096e46c
          default: []
        madeToOrder:
          type: boolean
          default: true
        parLevel:
          type: integer
          maximum: 9999
          minimum: 0
          default: 0
        weekdayPars:
          type: array
          items:
            type: integer
            maximum: 9999
            minimum: 0
          nullable: true
          maxItems: 7
          minItems: 7
          default: null
        boilSeconds:
          type: integer
          maximum: 3600
          minimum: 0
          default: 60
        ovenMinutes:
          type: integer
          maximum: 240
          minimum: 1
          nullable: true
          default: null
        recipeId:
          type: string
          format: uuid
          nullable: true
          default: null
        deletedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - active
      - bakedProduct
      - categoryId
      - deletedAt
      - id
      - illustration
      - name
      - priceCents
      - sortOrder
    MenuItemChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - menuItem
          type: string
          x-spec-enum-id: 73a883960701ca21
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/MenuItem'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    MenuItemConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/MenuItem'
        type:
          enum:
          - menuItem
          type: string
          x-spec-enum-id: 73a883960701ca21
      required:
      - record
      - revision
      - type
      - updatedAt
    ModifierGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        sortOrder:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        minSelect:
          type: integer
          maximum: 32767
          minimum: 0
        maxSelect:
          type: integer
          maximum: 99
          minimum: 1
        allowRepeats:
          type: boolean
        options:
          type: array
          items:
            $ref: '#/components/schemas/ModifierOption'
          maxItems: 100
          minItems: 1
        deletedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - allowRepeats
      - deletedAt
      - id
      - itemIds
      - maxSelect
      - minSelect
      - name
      - options
      - sortOrder
    ModifierGroupChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - modifierGroup
          type: string
          x-spec-enum-id: dd0eeea5deecc198
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/ModifierGroup'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    ModifierGroupConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/ModifierGroup'
        type:
          enum:
          - modifierGroup
          type: string
          x-spec-enum-id: dd0eeea5deecc198
      required:
      - record
      - revision
      - type
      - updatedAt
    ModifierOption:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        priceDeltaCents:
          type: integer
          maximum: 9999999
          minimum: -9999999
        isDefault:
          type: boolean
        isPreparation:
          type: boolean
          default: false
        stockItemId:
          type: string
          format: uuid
          nullable: true
          default: null
        allergens:
          type: array
          items:
            enum:
            - wheat
            - sesame
            - milk
            - egg
            - fish
            - shellfish
            - soy
            - peanut
            - tree_nut
            type: string
            x-spec-enum-id: 154abd415096e46c
          default: []
      required:
      - id
      - isDefault
      - name
      - priceDeltaCents
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          readOnly: true
          nullable: true
          description: Null until the server has numbered the order.
        provisionalNumber:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        provisionalDeviceName:
          type: string
          nullable: true
          maxLength: 40
        businessDate:
          type: string
          format: date
        type:
          enum:
          - dine_in
          - takeout
          - phone_pickup
          type: string
          x-spec-enum-id: 3a80396dcde2d3cd
        customerName:
          type: string
          nullable: true
          maxLength: 60
        customerPhone:
          type: string
          nullable: true
          maxLength: 24
        allergies:
          type: array
          items:
            enum:
            - wheat
            - sesame
            - milk
            - egg
            - fish
            - shellfish
            - soy
            - peanut
            - tree_nut
            type: string
            x-spec-enum-id: 154abd415096e46c
          default: []
        state:
          enum:
          - open
          - voided
          - paid
          - in_progress
          - ready
          - completed
          - refunded
          type: string
          x-spec-enum-id: 671e67ea9d2e7d63
        kitchenState:
          enum:
          - unsent
          - queued
          - in_progress
          - ready
          type: string
          x-spec-enum-id: bcbf3fcda3e224bc
          default: unsent
        kitchenAt:
          type: string
          format: date-time
          nullable: true
          default: null
        kitchenReadyAt:
          type: string
          format: date-time
          nullable: true
          default: null
        dueAt:
          type: string
          format: date-time
          nullable: true
          default: null
        paidDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        discount:
          allOf:
          - $ref: '#/components/schemas/Discount'
          nullable: true
          default: null
        taxRatePct:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,3})?$
        subtotalCents:
          type: integer
          maximum: 2147483647
          minimum: 0
        discountCents:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
        taxCents:
          type: integer
          maximum: 2147483647
          minimum: 0
        totalCents:
          type: integer
          maximum: 2147483647
          minimum: 0
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
          maxItems: 200
          minItems: 1
        linesUpdatedAt:
          type: string
          format: date-time
        editIds:
          type: array
          items:
            type: string
            format: uuid
            title: Edit ids
          default: []
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
          maxItems: 100
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
          maxItems: 1000
          default: []
        events:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
          maxItems: 7
        reviewFlags:
          type: array
          items:
            enum:
            - overpaid
            - over_refunded
            - discarded_lines
            - doubtful_approval
            - amount_mismatch
            - refund_failed
            type: string
            x-spec-enum-id: c81715feabb5de6a
          readOnly: true
        reviewedAt:
          type: string
          format: date-time
          nullable: true
          default: null
        reviewedById:
          type: string
          format: uuid
          nullable: true
          default: null
        createdBy:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - businessDate
      - createdAt
      - createdBy
      - customerName
      - customerPhone
      - events
      - id
      - lines
      - linesUpdatedAt
      - number
      - paidDate
      - payments
      - provisionalDeviceName
      - provisionalNumber
      - reviewFlags
      - state
      - subtotalCents
      - taxCents
      - taxRatePct
      - totalCents
      - type
    OrderChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - order
          type: string
          x-spec-enum-id: 5765989918621ca0
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/Order'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    OrderConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/Order'
        type:
          enum:
          - order
          type: string
          x-spec-enum-id: 5765989918621ca0
      required:
      - record
      - revision
      - type
      - updatedAt
    OrderEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fromState:
          enum:
          - open
          - voided
          - paid
          - in_progress
          - ready
          - completed
          - refunded
          type: string
          x-spec-enum-id: 671e67ea9d2e7d63
        toState:
          enum:
          - open
          - voided
          - paid
          - in_progress
          - ready
          - completed
          - refunded
          type: string
          x-spec-enum-id: 671e67ea9d2e7d63
        staffId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
      required:
      - at
      - fromState
      - id
      - staffId
      - toState
    OrderLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        nameSnapshot:
          type: string
          maxLength: 120
        unitPriceCents:
          type: integer
          maximum: 9999999
          minimum: 0
        qty:
          type: integer
          maximum: 999
          minimum: 1
        modifiers:
          type: array
          items:
            $ref: '#/components/schemas/LineModifier'
          maxItems: 500
        note:
          type: string
          nullable: true
          maxLength: 200
        taxClass:
          enum:
          - taxable
          - taxable_if_prepared
          - exempt
          type: string
          x-spec-enum-id: 918c15583038c5cc
          default: taxable
        discount:
          allOf:
          - $ref: '#/components/schemas/Discount'
          nullable: true
          default: null
        discountCents:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
        taxCents:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
      required:
      - id
      - itemId
      - modifiers
      - nameSnapshot
      - note
      - qty
      - unitPriceCents
    OrderSearchPage:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/ConfirmedRecord'
        hasMore:
          type: boolean
      required:
      - hasMore
      - records
    Password:
      type: object
      properties:
        password:
          type: string
          maxLength: 256
      required:
      - password
    PasswordReset:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 64
        password:
          type: string
          maxLength: 256
        signsOutDevices:
          type: boolean
          default: false
      required:
      - code
      - email
      - password
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        method:
          enum:
          - cash
          - card
          - online
          type: string
          x-spec-enum-id: 84179882f11da175
        status:
          enum:
          - pending
          - captured
          - failed
          - refunded
          type: string
          x-spec-enum-id: 17e461d7a5fc89e0
        amountCents:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: Includes tax, but not the tip.
        tipCents:
          type: integer
          maximum: 9999999
          minimum: 0
          default: 0
        businessDate:
          type: string
          format: date
        staffId:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        tenderedCents:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        providerRef:
          type: string
          readOnly: true
          nullable: true
        qrPayload:
          type: string
          readOnly: true
          nullable: true
      required:
      - amountCents
      - businessDate
      - createdAt
      - deviceId
      - id
      - method
      - providerRef
      - qrPayload
      - staffId
      - status
      - tenderedCents
    PaymentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the device. Repeating it creates nothing.
        orderId:
          type: string
          format: uuid
        amountCents:
          type: integer
          minimum: 1
        tipCents:
          type: integer
          maximum: 9999999
          minimum: 0
        businessDate:
          type: string
          format: date
        staffId:
          type: string
          format: uuid
      required:
      - amountCents
      - businessDate
      - id
      - orderId
      - staffId
      - tipCents
    PeriodReport:
      type: object
      properties:
        totals:
          $ref: '#/components/schemas/SalesTotals'
        days:
          type: array
          items:
            $ref: '#/components/schemas/DaySales'
        hours:
          type: array
          items:
            $ref: '#/components/schemas/HourSales'
        averageTicketCents:
          type: integer
        refundedOrderCount:
          type: integer
        taxableCents:
          type: integer
        exemptCents:
          type: integer
        tipCents:
          type: integer
        typicalWaitMinutes:
          type: integer
          nullable: true
        tenders:
          type: array
          items:
            $ref: '#/components/schemas/TenderTotal'
        cash:
          $ref: '#/components/schemas/CashTotals'
        items:
          type: array
          items:
            $ref: '#/components/schemas/ItemSales'
        waste:
          type: array
          items:
            $ref: '#/components/schemas/ProductWaste'
      required:
      - averageTicketCents
      - cash
      - days
      - exemptCents
      - hours
      - items
      - refundedOrderCount
      - taxableCents
      - tenders
      - tipCents
      - totals
      - typicalWaitMinutes
      - waste
    PhotoUpload:
      type: object
      properties:
        content:
          type: string
          description: A JPEG, PNG or WebP file in Base64.
      required:
      - content
    ProductWaste:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        name:
          type: string
        wastedQty:
          type: integer
          description: Includes `ovenLossQty`.
        ovenLossQty:
          type: integer
        bakedQty:
          type: integer
          description: Includes `ovenLossQty`.
      required:
      - bakedQty
      - itemId
      - name
      - ovenLossQty
      - wastedQty
    PullPage:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/ConfirmedRecord'
        startCheckpoint:
          type: string
          description: Opaque. Equals the endCheckpoint of the page that this one
            directly follows.
        endCheckpoint:
          type: string
        cursor:
          type: string
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: An estimate, for progress bars.
      required:
      - cursor
      - endCheckpoint
      - hasMore
      - records
      - remainingCount
      - startCheckpoint
    PushRequest:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
          maxItems: 200
      required:
      - changes
    PushResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeResult'
        page:
          allOf:
          - $ref: '#/components/schemas/PullPage'
          description: Replaces the next pull, if the results hold every change since
            the cursor.
      required:
      - results
    Recipe:
      type: object
      description: A dough formula. Flour is the implicit 100%; a flour ingredient
        is a share of it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/Ingredient'
          maxItems: 30
        pieceWeightG:
          type: integer
          maximum: 5000
          minimum: 1
        minRetardH:
          type: integer
          maximum: 168
          minimum: 0
        maxRetardH:
          type: integer
          maximum: 168
          minimum: 0
        deletedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - deletedAt
      - id
      - ingredients
      - maxRetardH
      - minRetardH
      - name
      - pieceWeightG
    RecipeChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - recipe
          type: string
          x-spec-enum-id: 3ebac26bc77c7278
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/Recipe'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    RecipeConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/Recipe'
        type:
          enum:
          - recipe
          type: string
          x-spec-enum-id: 3ebac26bc77c7278
      required:
      - record
      - revision
      - type
      - updatedAt
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2048
      required:
      - refreshToken
    Refund:
      type: object
      properties:
        id:
          type: string
          format: uuid
        method:
          enum:
          - cash
          - card
          - online
          type: string
          x-spec-enum-id: 84179882f11da175
        status:
          enum:
          - pending
          - completed
          - failed
          type: string
          x-spec-enum-id: c33dc0f6353c3483
        amountCents:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: Includes tax, but not the tip.
        tipCents:
          type: integer
          maximum: 9999999
          minimum: 0
          default: 0
        businessDate:
          type: string
          format: date
        staffId:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        paymentId:
          type: string
          format: uuid
        kind:
          enum:
          - sale
          - reversal
          type: string
          x-spec-enum-id: 71907ab74a5b6f0a
        taxCents:
          type: integer
          maximum: 2147483647
          minimum: 0
        lines:
          type: array
          items:
            $ref: '#/components/schemas/RefundedLine'
          maxItems: 200
        reason:
          type: string
          maxLength: 200
        approvedById:
          type: string
          format: uuid
      required:
      - amountCents
      - approvedById
      - businessDate
      - createdAt
      - deviceId
      - id
      - kind
      - lines
      - method
      - paymentId
      - reason
      - staffId
      - status
      - taxCents
    RefundedLine:
      type: object
      properties:
        lineId:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 999
          minimum: 1
      required:
      - lineId
      - qty
    RejectedResult:
      type: object
      properties:
        changeId:
          type: string
          format: uuid
        outcome:
          enum:
          - rejected
          type: string
          x-spec-enum-id: ae963f127128e3bd
        status:
          type: integer
          maximum: 499
          minimum: 400
        reason:
          type: string
      required:
      - changeId
      - outcome
      - reason
      - status
    Royalties:
      type: object
      properties:
        currentWeek:
          allOf:
          - $ref: '#/components/schemas/RoyaltyCharge'
          nullable: true
          description: Null without a rate.
        statements:
          type: array
          items:
            $ref: '#/components/schemas/RoyaltyStatement'
      required:
      - currentWeek
      - statements
    RoyaltyCharge:
      type: object
      properties:
        weekStart:
          type: string
          format: date
        weekEnd:
          type: string
          format: date
          description: Inclusive.
        netSalesCents:
          type: integer
        royaltyPct:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,3})?$
        royaltyCents:
          type: integer
        marketingPct:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,3})?$
        marketingCents:
          type: integer
        totalCents:
          type: integer
      required:
      - marketingCents
      - marketingPct
      - netSalesCents
      - royaltyCents
      - royaltyPct
      - totalCents
      - weekEnd
      - weekStart
    RoyaltyStatement:
      type: object
      properties:
        currency:
          enum:
          - USD
          - CAD
          - MXN
          - GBP
          - EUR
          - CHF
          - ILS
          - AUD
          - NZD
          - JPY
          type: string
          x-spec-enum-id: 61940be8accdf57c
        issuedAt:
          type: string
          format: date-time
        charge:
          $ref: '#/components/schemas/RoyaltyCharge'
        adjustments:
          type: array
          items:
            $ref: '#/components/schemas/RoyaltyCharge'
        totalCents:
          type: integer
          description: Includes adjustments. Negative is a credit.
      required:
      - adjustments
      - charge
      - currency
      - issuedAt
      - totalCents
    SalesTotals:
      type: object
      properties:
        grossCents:
          type: integer
        discountCents:
          type: integer
        refundCents:
          type: integer
          description: Excludes tax.
        netCents:
          type: integer
        taxCents:
          type: integer
          description: Tax charged less `refundTaxCents`.
        refundTaxCents:
          type: integer
        orderCount:
          type: integer
      required:
      - discountCents
      - grossCents
      - netCents
      - orderCount
      - refundCents
      - refundTaxCents
      - taxCents
    SalesTrend:
      type: object
      properties:
        totals:
          $ref: '#/components/schemas/SalesTotals'
        days:
          type: array
          items:
            $ref: '#/components/schemas/DaySales'
        hours:
          type: array
          items:
            $ref: '#/components/schemas/HourSales'
      required:
      - days
      - hours
      - totals
    SignInResponse:
      oneOf:
      - $ref: '#/components/schemas/SignInResult'
      - $ref: '#/components/schemas/StoreChoices'
    SignInResult:
      type: object
      properties:
        token:
          type: string
        refreshToken:
          type: string
        deviceId:
          type: string
          format: uuid
        storeId:
          type: string
          format: uuid
          nullable: true
      required:
      - deviceId
      - refreshToken
      - storeId
      - token
    SignedInDevice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        userId:
          type: string
          format: uuid
          description: The account that signed it in.
        createdAt:
          type: string
          format: date-time
        lastSyncedAt:
          type: string
          format: date-time
          nullable: true
          description: Up to 30 seconds behind.
      required:
      - createdAt
      - id
      - lastSyncedAt
      - name
      - userId
    SoldOutFlag:
      type: object
      properties:
        id:
          type: string
          format: uuid
        soldOutDate:
          type: string
          format: date
          nullable: true
      required:
      - id
      - soldOutDate
    SoldOutFlagChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - soldOutFlag
          type: string
          x-spec-enum-id: b6180412f39a77e8
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/SoldOutFlag'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    SoldOutFlagConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/SoldOutFlag'
        type:
          enum:
          - soldOutFlag
          type: string
          x-spec-enum-id: b6180412f39a77e8
      required:
      - record
      - revision
      - type
      - updatedAt
    StaffMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authUserId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        displayName:
          type: string
          maxLength: 60
        role:
          enum:
          - manager
          - cashier
          - kitchen
          - baker
          type: string
          x-spec-enum-id: 931be6781d4f1e4e
        pinHash:
          type: string
          pattern: ^pbkdf2_sha256\$[1-9]\d{0,4}\$[0-9a-f]{32}\$[0-9a-f]{64}$
          maxLength: 128
        active:
          type: boolean
        activeUpdatedAt:
          type: string
          format: date-time
      required:
      - active
      - activeUpdatedAt
      - authUserId
      - displayName
      - id
      - pinHash
      - role
    StaffMemberChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - staffMember
          type: string
          x-spec-enum-id: 3bde269f3ff3ac11
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/StaffMember'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    StaffMemberConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/StaffMember'
        type:
          enum:
          - staffMember
          type: string
          x-spec-enum-id: 3bde269f3ff3ac11
      required:
      - record
      - revision
      - type
      - updatedAt
    StockCount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        at:
          type: string
          format: date-time
        onHand:
          type: integer
          maximum: 9999
          minimum: 0
          nullable: true
        wasted:
          type: integer
          maximum: 9999
          minimum: 0
        wasteReason:
          enum:
          - stale
          - burnt
          - misshapen
          - dropped
          - donated
          - leftover
          - other
          - null
          type: string
          x-spec-enum-id: 69175786466f3041
          nullable: true
        staffId:
          type: string
          format: uuid
      required:
      - at
      - date
      - id
      - itemId
      - onHand
      - staffId
      - wasteReason
      - wasted
    StockCountChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - stockCount
          type: string
          x-spec-enum-id: b0d06cf794519de4
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/StockCount'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    StockCountConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/StockCount'
        type:
          enum:
          - stockCount
          type: string
          x-spec-enum-id: b0d06cf794519de4
      required:
      - record
      - revision
      - type
      - updatedAt
    Store:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        taxRatePct:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,3})?$
        currency:
          enum:
          - USD
          - CAD
          - MXN
          - GBP
          - EUR
          - CHF
          - ILS
          - AUD
          - NZD
          - JPY
          type: string
          x-spec-enum-id: 61940be8accdf57c
        timeZone:
          type: string
          maxLength: 64
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/DayHours'
          description: Monday first.
          maxItems: 7
          minItems: 7
        lateThresholdMin:
          type: integer
          maximum: 240
          minimum: 1
          default: 10
        dayStartHour:
          type: integer
          maximum: 23
          minimum: 0
          default: 0
        scheduledLeadMin:
          type: integer
          maximum: 720
          minimum: 0
          default: 30
        autoCompleteOrders:
          type: boolean
          default: false
        createdAt:
          type: string
          format: date-time
          description: Set by the server. A record cached by release 0.1.0 lacks it.
      required:
      - currency
      - id
      - name
      - openingHours
      - taxRatePct
      - timeZone
    StoreChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - store
          type: string
          x-spec-enum-id: c158085e841847ce
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/Store'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    StoreChoices:
      type: object
      properties:
        stores:
          type: array
          items:
            $ref: '#/components/schemas/StoreSummary'
      required:
      - stores
    StoreConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/Store'
        type:
          enum:
          - store
          type: string
          x-spec-enum-id: c158085e841847ce
      required:
      - record
      - revision
      - type
      - updatedAt
    StoreSales:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/StoreSummary'
        totals:
          $ref: '#/components/schemas/SalesTotals'
        averageTicketCents:
          type: integer
      required:
      - averageTicketCents
      - store
      - totals
    StoreSetup:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/Store'
        manager:
          $ref: '#/components/schemas/FirstManager'
      required:
      - manager
      - store
    StoreSetupResult:
      type: object
      properties:
        storeId:
          type: string
          format: uuid
      required:
      - storeId
    StoreSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        currency:
          enum:
          - USD
          - CAD
          - MXN
          - GBP
          - EUR
          - CHF
          - ILS
          - AUD
          - NZD
          - JPY
          type: string
          x-spec-enum-id: 61940be8accdf57c
      required:
      - currency
      - id
      - name
    TenderTotal:
      type: object
      properties:
        method:
          enum:
          - cash
          - card
          - online
          type: string
          x-spec-enum-id: 84179882f11da175
        amountCents:
          type: integer
          description: Received less returned. Excludes tips.
        tipCents:
          type: integer
      required:
      - amountCents
      - method
      - tipCents
    TimeEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        staffId:
          type: string
          format: uuid
        businessDate:
          type: string
          format: date
        clockInAt:
          type: string
          format: date-time
        clockOutAt:
          type: string
          format: date-time
          nullable: true
        correctedById:
          type: string
          format: uuid
          nullable: true
        correctionReason:
          type: string
          nullable: true
          maxLength: 200
        deletedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - businessDate
      - clockInAt
      - clockOutAt
      - correctedById
      - correctionReason
      - deletedAt
      - id
      - staffId
    TimeEntryChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - timeEntry
          type: string
          x-spec-enum-id: 750965bcc881ff6e
        recordId:
          type: string
          format: uuid
        timestamp:
          type: string
          format: date-time
        staffId:
          type: string
          format: uuid
        approvedById:
          type: string
          format: uuid
          nullable: true
          default: null
        record:
          $ref: '#/components/schemas/TimeEntry'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
    TimeEntryConfirmedRecord:
      type: object
      properties:
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        record:
          $ref: '#/components/schemas/TimeEntry'
        type:
          enum:
          - timeEntry
          type: string
          x-spec-enum-id: 750965bcc881ff6e
      required:
      - record
      - revision
      - type
      - updatedAt
    TokenPair:
      type: object
      properties:
        token:
          type: string
        refreshToken:
          type: string
      required:
      - refreshToken
      - token
    UploadedPhoto:
      type: object
      properties:
        key:
          type: string
          format: uuid
          description: The value for a menu item's photoKey.
      required:
      - key
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
