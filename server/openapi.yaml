openapi: 3.0.3
info:
  title: Poppyseed API
  version: '1'
paths:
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
                $ref: '#/components/schemas/SignInResult'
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
components:
  schemas:
    AppliedResult:
      type: object
      properties:
        confirmed:
          $ref: '#/components/schemas/ConfirmedRecord'
        changeId:
          type: string
          format: uuid
        outcome:
          enum:
          - applied
          type: string
          x-spec-enum-id: 7668d1c0bfd6ed39
      required:
      - changeId
      - confirmed
      - outcome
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
      - $ref: '#/components/schemas/OrderChange'
      discriminator:
        propertyName: type
        mapping:
          store: '#/components/schemas/StoreChange'
          device: '#/components/schemas/DeviceChange'
          staffMember: '#/components/schemas/StaffMemberChange'
          category: '#/components/schemas/CategoryChange'
          menuItem: '#/components/schemas/MenuItemChange'
          modifierGroup: '#/components/schemas/ModifierGroupChange'
          order: '#/components/schemas/OrderChange'
    ChangeResult:
      oneOf:
      - $ref: '#/components/schemas/AppliedResult'
      - $ref: '#/components/schemas/RejectedResult'
      discriminator:
        propertyName: outcome
        mapping:
          applied: '#/components/schemas/AppliedResult'
          rejected: '#/components/schemas/RejectedResult'
    ConfirmedRecord:
      oneOf:
      - $ref: '#/components/schemas/StoreConfirmedRecord'
      - $ref: '#/components/schemas/DeviceConfirmedRecord'
      - $ref: '#/components/schemas/StaffMemberConfirmedRecord'
      - $ref: '#/components/schemas/CategoryConfirmedRecord'
      - $ref: '#/components/schemas/MenuItemConfirmedRecord'
      - $ref: '#/components/schemas/ModifierGroupConfirmedRecord'
      - $ref: '#/components/schemas/OrderConfirmedRecord'
      discriminator:
        propertyName: type
        mapping:
          store: '#/components/schemas/StoreConfirmedRecord'
          device: '#/components/schemas/DeviceConfirmedRecord'
          staffMember: '#/components/schemas/StaffMemberConfirmedRecord'
          category: '#/components/schemas/CategoryConfirmedRecord'
          menuItem: '#/components/schemas/MenuItemConfirmedRecord'
          modifierGroup: '#/components/schemas/ModifierGroupConfirmedRecord'
          order: '#/components/schemas/OrderConfirmedRecord'
    Credentials:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
        password:
          type: string
          maxLength: 256
      required:
      - email
      - password
    DayHours:
      type: object
      properties:
        isOpen:
          type: boolean
        opensAt:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        closesAt:
          type: string
          description: A time at or before opensAt is on the next day.
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
      - closesAt
      - isOpen
      - opensAt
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
      required:
      - name
      - optionId
      - priceDeltaCents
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
        taxRatePct:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,3})?$
        subtotalCents:
          type: integer
          maximum: 2147483647
          minimum: 0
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
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
          maxItems: 100
        events:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
          maxItems: 7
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
      - payments
      - provisionalDeviceName
      - provisionalNumber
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
      required:
      - id
      - itemId
      - modifiers
      - nameSnapshot
      - note
      - qty
      - unitPriceCents
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        method:
          enum:
          - cash
          type: string
          x-spec-enum-id: fe74db7a9fd93694
        status:
          enum:
          - captured
          type: string
          x-spec-enum-id: 08fbf693dd0571ed
        amountCents:
          type: integer
          maximum: 2147483647
          minimum: 0
        tenderedCents:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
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
      required:
      - amountCents
      - businessDate
      - createdAt
      - deviceId
      - id
      - method
      - staffId
      - status
      - tenderedCents
    PullPage:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/ConfirmedRecord'
        cursor:
          type: string
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: An estimate, for progress bars.
      required:
      - cursor
      - hasMore
      - records
      - remainingCount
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
      required:
      - results
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2048
      required:
      - refreshToken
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
        record:
          $ref: '#/components/schemas/Store'
      required:
      - id
      - record
      - recordId
      - staffId
      - timestamp
      - type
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
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
