openapi: 3.0.3
info:
  title: Dvorik API
  version: 0.1.0
paths:
  /attachments/{token}:
    get:
      operationId: downloadAttachment
      description: An endpoint that needs no token and ignores one.
      summary: Download an attachment through its signed URL
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - attachments
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: sendCode
      description: An endpoint that needs no token and ignores one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: verifyCode
      description: An endpoint that needs no token and ignores one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerifiedCode'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /config:
    get:
      operationId: getConfig
      description: An endpoint that needs no token and ignores one.
      tags:
      - config
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Config'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: An endpoint that needs no token and ignores one.
      tags:
      - health
      responses:
        '200':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateProfileRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/push-token:
    put:
      operationId: registerPushToken
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/spaces:
    get:
      operationId: listOwnedSpaces
      summary: List the caller's spaces, newest first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOwnedSpaceSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: submitSpace
      summary: Create a space and submit it for moderation
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedSpaceDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/spaces/{spaceId}:
    get:
      operationId: getOwnedSpace
      parameters:
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedSpaceDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: editSpace
      summary: Replace a listing; a rejected one is resubmitted
      parameters:
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedSpaceDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeSpace
      parameters:
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/spaces/{spaceId}/pause:
    post:
      operationId: pauseSpace
      parameters:
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedSpaceDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/spaces/{spaceId}/resume:
    post:
      operationId: resumeSpace
      parameters:
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedSpaceDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/vehicles:
    get:
      operationId: listVehicles
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createVehicle
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveVehicleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/vehicles/{vehicleId}:
    put:
      operationId: updateVehicle
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveVehicleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteVehicle
      parameters:
      - in: path
        name: vehicleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: createUpload
      summary: Upload a photo (JPEG, PNG, WebP; 10 MB) or a document (PDF, JPEG, PNG;
        15 MB)
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{uploadId}:
    get:
      operationId: downloadDocument
      summary: Download one of the caller's documents
      parameters:
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /places:
    get:
      operationId: searchPlaces
      summary: Suggest places, preferring those near lat and lon or the default city's
        centre
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
        required: true
      tags:
      - places
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /places/nearest:
    get:
      operationId: findNearestPlace
      summary: Find the nearest address within 300 metres
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - places
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearestPlace'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/{spaceId}:
    get:
      operationId: getSpace
      summary: Get a space as drivers see it
      parameters:
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - spaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Space'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AvailabilityRule:
      type: object
      description: Local hours of one weekday. A rule whose `to` is not after `from`
        ends the next day.
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        from:
          type: string
          pattern: ^\d\d:\d\d$
          example: 08:30
        to:
          type: string
          pattern: ^\d\d:\d\d$
          example: 08:30
      required:
      - from
      - to
      - weekday
    AvailabilityRuleRequest:
      type: object
      description: Local hours of one weekday. A rule whose `to` is not after `from`
        ends the next day.
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        from:
          type: string
          pattern: ^\d\d:\d\d$
          example: 08:30
        to:
          type: string
          pattern: ^\d\d:\d\d$
          example: 08:30
      required:
      - from
      - to
      - weekday
    City:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - lat
      - lon
      - name
    Config:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        defaultCity:
          $ref: '#/components/schemas/City'
        operatorContact:
          type: string
      required:
      - defaultCity
      - operatorContact
    Document:
      type: object
      description: An ownership document. Its URL needs the owner's bearer token.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
        name:
          type: string
        mime:
          type: string
      required:
      - id
      - mime
      - name
      - url
    Error:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        code:
          type: string
          description: Stable snake_case identifier of the cause.
        message:
          type: string
          description: Technical description, not for display to users.
        details:
          type: object
          additionalProperties: {}
      required:
      - code
      - details
      - message
    ListingRequest:
      type: object
      description: Everything that an owner states about a space. Prices are kopecks.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        address:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 85
          minimum: -85
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        type:
          enum:
          - open
          - covered
          - underground
          - garage
          type: string
          description: |-
            * `open` - open
            * `covered` - covered
            * `underground` - underground
            * `garage` - garage
          x-spec-enum-id: dfa4915ae28d276d
        evCharging:
          type: boolean
          default: false
        maxHeightCm:
          type: integer
          maximum: 1000
          minimum: 100
          nullable: true
        lengthCm:
          type: integer
          maximum: 3000
          minimum: 100
          nullable: true
        widthCm:
          type: integer
          maximum: 1000
          minimum: 100
          nullable: true
        pricePerHour:
          type: integer
          maximum: 1000000
          minimum: 100
        pricePerDay:
          type: integer
          maximum: 10000000
          minimum: 100
          nullable: true
        instantBooking:
          type: boolean
          default: false
        rules:
          type: string
          default: ''
          maxLength: 1000
        accessInfo:
          type: string
          minLength: 1
          maxLength: 1000
        availability:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityRuleRequest'
          maxItems: 28
          minItems: 1
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          description: Cover first.
          maxItems: 10
          minItems: 1
        documentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
          minItems: 1
      required:
      - accessInfo
      - address
      - availability
      - documentIds
      - lat
      - lon
      - photoIds
      - pricePerHour
      - title
      - type
    NearestPlace:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        place:
          allOf:
          - $ref: '#/components/schemas/Place'
          nullable: true
      required:
      - place
    OwnedSpaceDetail:
      type: object
      description: '`status`, address and prices are the live ones, also while `revision`
        is pending.'
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - pending
          - approved
          - rejected
          - paused
          - removed
          type: string
          description: |-
            * `draft` - draft
            * `pending` - pending
            * `approved` - approved
            * `rejected` - rejected
            * `paused` - paused
            * `removed` - removed
          x-spec-enum-id: 15e406bc432ebb16
        rejectReason:
          type: string
        title:
          type: string
        address:
          type: string
        pricePerHour:
          type: integer
        coverUrl:
          type: string
          format: uri
          nullable: true
        revision:
          allOf:
          - $ref: '#/components/schemas/SpaceRevision'
          nullable: true
        contentChange:
          allOf:
          - $ref: '#/components/schemas/ReviewState'
          nullable: true
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timeZone:
          type: string
        type:
          enum:
          - open
          - covered
          - underground
          - garage
          type: string
          description: |-
            * `open` - open
            * `covered` - covered
            * `underground` - underground
            * `garage` - garage
          x-spec-enum-id: dfa4915ae28d276d
        evCharging:
          type: boolean
        maxHeightCm:
          type: integer
          nullable: true
        lengthCm:
          type: integer
          nullable: true
        widthCm:
          type: integer
          nullable: true
        pricePerDay:
          type: integer
          nullable: true
        instantBooking:
          type: boolean
        rules:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
          readOnly: true
        availability:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityRule'
        ratingAvg:
          type: number
          format: double
        ratingCount:
          type: integer
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: '#/components/schemas/PublicUser'
        updatedAt:
          type: string
          format: date-time
        accessInfo:
          type: string
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
          readOnly: true
        confirmedBookingCount:
          type: integer
          readOnly: true
          description: Paid and active bookings. While any exist, the space cannot
            move or be removed.
      required:
      - accessInfo
      - address
      - availability
      - confirmedBookingCount
      - contentChange
      - coverUrl
      - documents
      - evCharging
      - id
      - instantBooking
      - lat
      - lengthCm
      - lon
      - maxHeightCm
      - owner
      - ownerId
      - photos
      - pricePerDay
      - pricePerHour
      - ratingAvg
      - ratingCount
      - rejectReason
      - revision
      - rules
      - status
      - timeZone
      - title
      - type
      - updatedAt
      - widthCm
    OwnedSpaceSummary:
      type: object
      description: '`status`, address and prices are the live ones, also while `revision`
        is pending.'
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - pending
          - approved
          - rejected
          - paused
          - removed
          type: string
          description: |-
            * `draft` - draft
            * `pending` - pending
            * `approved` - approved
            * `rejected` - rejected
            * `paused` - paused
            * `removed` - removed
          x-spec-enum-id: 15e406bc432ebb16
        rejectReason:
          type: string
        title:
          type: string
        address:
          type: string
        pricePerHour:
          type: integer
        coverUrl:
          type: string
          format: uri
          nullable: true
        revision:
          allOf:
          - $ref: '#/components/schemas/ReviewState'
          nullable: true
        contentChange:
          allOf:
          - $ref: '#/components/schemas/ReviewState'
          nullable: true
      required:
      - address
      - contentChange
      - coverUrl
      - id
      - pricePerHour
      - rejectReason
      - revision
      - status
      - title
    PaginatedOwnedSpaceSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnedSpaceSummary'
        nextCursor:
          type: string
          nullable: true
    PatchedUpdateProfileRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 50
        language:
          enum:
          - en
          - ru
          type: string
          description: |-
            * `en` - en
            * `ru` - ru
          x-spec-enum-id: 00069a65aa31a41a
        avatarId:
          type: string
          format: uuid
          nullable: true
          description: An `avatar` upload; null removes the avatar.
    Place:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        label:
          type: string
        kind:
          enum:
          - address
          - street
          - station
          - landmark
          type: string
          description: |-
            * `address` - address
            * `street` - street
            * `station` - station
            * `landmark` - landmark
          x-spec-enum-id: 2f2c2ce33c0cd364
      required:
      - kind
      - label
      - lat
      - lon
    PlaceList:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
      required:
      - results
    Profile:
      type: object
      description: What users see of their own account.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          description: Empty for a deleted account.
        avatarUrl:
          type: string
          format: uri
          nullable: true
        ratingAvg:
          type: number
          format: double
        ratingCount:
          type: integer
        phone:
          type: string
        language:
          enum:
          - en
          - ru
          type: string
          description: |-
            * `en` - en
            * `ru` - ru
          x-spec-enum-id: 00069a65aa31a41a
        role:
          type: string
        status:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - avatarUrl
      - createdAt
      - id
      - language
      - name
      - phone
      - ratingAvg
      - ratingCount
      - role
      - status
    PublicPhoto:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        thumbnailUrl:
          type: string
          format: uri
      required:
      - id
      - thumbnailUrl
      - url
    PublicUser:
      type: object
      description: What one user sees of another. Select the `avatar` relation with
        the user.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          description: Empty for a deleted account.
        avatarUrl:
          type: string
          format: uri
          nullable: true
        ratingAvg:
          type: number
          format: double
        ratingCount:
          type: integer
      required:
      - avatarUrl
      - id
      - name
      - ratingAvg
      - ratingCount
    PushTokenRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        token:
          type: string
          minLength: 1
          description: The device's APNs or FCM token.
          maxLength: 512
      required:
      - token
    ReviewState:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        status:
          enum:
          - pending
          - rejected
          type: string
          description: |-
            * `pending` - pending
            * `rejected` - rejected
          x-spec-enum-id: 3dc7b14291b4319c
        rejectReason:
          type: string
      required:
      - rejectReason
      - status
    SaveVehicleRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        plate:
          type: string
          minLength: 1
        label:
          type: string
          default: ''
          maxLength: 40
        heightCm:
          type: integer
          maximum: 500
          minimum: 50
          nullable: true
      required:
      - plate
    SendCodeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        phone:
          type: string
          minLength: 1
        purpose:
          enum:
          - signIn
          - deleteAccount
          type: string
          description: |-
            * `signIn` - signIn
            * `deleteAccount` - deleteAccount
          x-spec-enum-id: 64008081384c2504
          default: signIn
        language:
          enum:
          - en
          - ru
          type: string
          x-spec-enum-id: 00069a65aa31a41a
          description: |-
            The language of the SMS.

            * `en` - en
            * `ru` - ru
      required:
      - phone
    SentCode:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        resendAfterSeconds:
          type: integer
      required:
      - resendAfterSeconds
    Space:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - pending
          - approved
          - rejected
          - paused
          - removed
          type: string
          description: |-
            * `draft` - draft
            * `pending` - pending
            * `approved` - approved
            * `rejected` - rejected
            * `paused` - paused
            * `removed` - removed
          x-spec-enum-id: 15e406bc432ebb16
        title:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timeZone:
          type: string
        type:
          enum:
          - open
          - covered
          - underground
          - garage
          type: string
          description: |-
            * `open` - open
            * `covered` - covered
            * `underground` - underground
            * `garage` - garage
          x-spec-enum-id: dfa4915ae28d276d
        evCharging:
          type: boolean
        maxHeightCm:
          type: integer
          nullable: true
        lengthCm:
          type: integer
          nullable: true
        widthCm:
          type: integer
          nullable: true
        pricePerHour:
          type: integer
        pricePerDay:
          type: integer
          nullable: true
        instantBooking:
          type: boolean
        rules:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
          readOnly: true
        availability:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityRule'
        ratingAvg:
          type: number
          format: double
        ratingCount:
          type: integer
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: '#/components/schemas/PublicUser'
        updatedAt:
          type: string
          format: date-time
      required:
      - address
      - availability
      - evCharging
      - id
      - instantBooking
      - lat
      - lengthCm
      - lon
      - maxHeightCm
      - owner
      - ownerId
      - photos
      - pricePerDay
      - pricePerHour
      - ratingAvg
      - ratingCount
      - rules
      - status
      - timeZone
      - title
      - type
      - updatedAt
      - widthCm
    SpaceRevision:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        status:
          enum:
          - pending
          - rejected
          type: string
          description: |-
            * `pending` - pending
            * `rejected` - rejected
          x-spec-enum-id: 3dc7b14291b4319c
        rejectReason:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        pricePerHour:
          type: integer
        pricePerDay:
          type: integer
          nullable: true
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
          readOnly: true
      required:
      - address
      - documents
      - lat
      - lon
      - pricePerDay
      - pricePerHour
      - rejectReason
      - status
    Upload:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
      required:
      - id
      - url
    UploadInputRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        file:
          type: string
          format: binary
        purpose:
          enum:
          - spacePhoto
          - spaceDocument
          - avatar
          - attachment
          type: string
          description: |-
            * `spacePhoto` - spacePhoto
            * `spaceDocument` - spaceDocument
            * `avatar` - avatar
            * `attachment` - attachment
          x-spec-enum-id: 59e4126d10590169
      required:
      - file
      - purpose
    Vehicle:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        id:
          type: string
          format: uuid
        plate:
          type: string
        label:
          type: string
        heightCm:
          type: integer
          nullable: true
      required:
      - heightCm
      - id
      - label
      - plate
    VerifiedCode:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        token:
          type: string
          description: A session token, or a 5-minute deletion token for purpose `deleteAccount`.
        user:
          $ref: '#/components/schemas/Profile'
      required:
      - token
      - user
    VerifyCodeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        phone:
          type: string
          minLength: 1
        purpose:
          enum:
          - signIn
          - deleteAccount
          type: string
          description: |-
            * `signIn` - signIn
            * `deleteAccount` - deleteAccount
          x-spec-enum-id: 64008081384c2504
          default: signIn
        language:
          enum:
          - en
          - ru
          type: string
          x-spec-enum-id: 00069a65aa31a41a
          description: |-
            Saved as the language of pushes.

            * `en` - en
            * `ru` - ru
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        name:
          type: string
          description: Required to register; ignored for an existing account.
          maxLength: 50
      required:
      - code
      - phone
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
