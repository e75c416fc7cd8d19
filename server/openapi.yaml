openapi: 3.0.3
info:
  title: Dvorik API
  version: 0.2.0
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
      summary: Exchange an SMS code for a session token or a deletion token
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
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
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings:
    get:
      operationId: listBookings
      description: The unpaid or upcoming days of a series are one row, with `series`
        set.
      summary: List the caller's bookings as a driver
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: group
        schema:
          enum:
          - upcoming
          - active
          - past
          type: string
          x-spec-enum-id: 308bce8adc2ada4e
          default: upcoming
          minLength: 1
        description: |-
          * `upcoming` - upcoming
          * `active` - active
          * `past` - past
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createBooking
      summary: Create a booking, an extension or a series, whose first day is returned
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBookingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedBooking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}:
    get:
      operationId: getBooking
      summary: Get a booking, after asking the provider about its pending payment
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/accept:
    post:
      operationId: acceptBooking
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancel a booking as its driver or its owner
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancelBookingRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/cancel-series:
    post:
      operationId: cancelSeries
      summary: Cancel every paid day of the booking's series that has not started,
        as its driver
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancelSeriesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/decline:
    post:
      operationId: declineBooking
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeclineBookingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/disputes:
    get:
      operationId: getBookingDisputes
      summary: Get a booking's disputes, newest first, and whether one can be opened
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDisputes'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: openDispute
      summary: Open a dispute as the booking's driver or owner
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenDisputeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dispute'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/pay:
    post:
      operationId: payBooking
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checkout'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/plate:
    put:
      operationId: changeBookingPlate
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePlateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/review:
    get:
      operationId: getBookingReview
      summary: Get the caller's review of their booking, or null
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingReview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createReview
      summary: Review the caller's completed booking, once
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReviewRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/thread:
    post:
      operationId: openBookingThread
      summary: Get or create the thread between the booking's driver and owner
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/counts:
    get:
      operationId: getBookingCounts
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingCounts'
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
    delete:
      operationId: deleteAccount
      summary: Delete the account, with the token of purpose deleteAccount
      tags:
      - me
      security:
      - deletionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/blocks:
    get:
      operationId: listBlocks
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
                $ref: '#/components/schemas/PaginatedBlockList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: blockUser
      summary: Block a user and cancel the unpaid bookings with them
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBlockRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/blocks/{userId}:
    delete:
      operationId: unblockUser
      parameters:
      - in: path
        name: userId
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
  /me/deletion-preview:
    get:
      operationId: getDeletionPreview
      summary: Get what the caller must know before deleting their account
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/favourites:
    get:
      operationId: listFavourites
      summary: List the caller's favourite spaces that are published, the latest addition
        first
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpaceCardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/favourites/{spaceId}:
    put:
      operationId: addFavourite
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
    delete:
      operationId: removeFavourite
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
  /owner/bookings:
    get:
      operationId: listOwnerBookings
      description: Declined, cancelled and expired bookings are left out.
      summary: List the bookings of the caller's spaces that overlap up to 62 days
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: spaceId
        schema:
          type: string
          format: uuid
      - in: query
        name: start
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/closed-dates:
    get:
      operationId: listClosedDates
      summary: List the caller's published spaces with their closed dates
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClosedDates'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: changeClosedDates
      summary: Close or reopen a range of dates; existing bookings stay in place
      tags:
      - owner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClosedDatesChangeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClosedDates'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/closed-dates/conflicts:
    get:
      operationId: listClosureConflicts
      summary: Count the unfinished bookings within a range of dates, and list the
        first 20
      parameters:
      - in: query
        name: firstDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: lastDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: spaceId
        schema:
          type: string
          format: uuid
        description: Omit for all the caller's spaces.
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingConflicts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/earnings:
    get:
      operationId: getEarnings
      summary: Get the caller's balance, monthly totals and payout account
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Earnings'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/earnings/export:
    post:
      operationId: createExportLink
      summary: Get a short-lived link to the caller's earnings as CSV
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/earnings/export/{token}:
    get:
      operationId: downloadExport
      description: An endpoint that needs no token and ignores one.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - owner
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/earnings/month:
    get:
      operationId: getMonthReport
      summary: Get the earnings of the bookings that ended in a month, by day and
        by space
      parameters:
      - in: query
        name: month
        schema:
          type: string
          format: date
        description: YYYY-MM
        required: true
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/payout-account:
    put:
      operationId: changePayoutAccount
      tags:
      - owner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePayoutAccountRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutAccount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/payout-account/code:
    post:
      operationId: sendPayoutAccountCode
      summary: Validate bank details and send the SMS code that saves them
      tags:
      - owner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankDetailsRequest'
        required: true
      security:
      - sessionToken: []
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
  /owner/payouts:
    get:
      operationId: listPayouts
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayoutList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/requests:
    get:
      operationId: listOwnerRequests
      summary: List the open requests for the caller's spaces, most urgent first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: spaceId
        schema:
          type: string
          format: uuid
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIncomingBookingList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/requests/summary:
    get:
      operationId: getOwnerRequestSummary
      tags:
      - owner
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /owner/spaces/{spaceId}/conflicts:
    post:
      operationId: findBookingConflicts
      description: An empty `availability` gives the conflicts of a pause. Nothing
        is changed.
      summary: Find the unfinished bookings that lie outside the proposed weekly hours
      parameters:
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - owner
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposedAvailabilityRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingConflicts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /passes:
    get:
      operationId: listPasses
      summary: List the caller's next 50 paid bookings with all that their passes
        show
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PassList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/webhook:
    post:
      operationId: receivePaymentWebhook
      description: An endpoint that needs no token and ignores one.
      summary: Receive the payment provider's signed notice that a checkout has changed
      tags:
      - payments
      responses:
        '204':
          description: No response body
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
  /reports:
    post:
      operationId: createReport
      summary: Report a space, review, message or thread that the caller can see,
        once
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces:
    get:
      operationId: listMapMarkers
      summary: List the pins in a bounding box, or grid clusters above 300 spaces
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
          maxLength: 120
        description: west,south,east,north. west exceeds east across the antimeridian.
        required: true
      - in: query
        name: covered
        schema:
          type: boolean
        description: 'true: covered, underground or garage. false: open air.'
      - in: query
        name: end
        schema:
          type: string
          format: date-time
      - in: query
        name: evCharging
        schema:
          type: boolean
        description: false does not filter.
      - in: query
        name: maxPricePerHour
        schema:
          type: integer
          maximum: 100000000
          minimum: 0
        description: Kopecks.
      - in: query
        name: minHeightCm
        schema:
          type: integer
          maximum: 1000
          minimum: 0
        description: The vehicle's height. Spaces without a stated height pass.
      - in: query
        name: start
        schema:
          type: string
          format: date-time
      tags:
      - spaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapMarkers'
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
  /spaces/{spaceId}/availability:
    get:
      operationId: getSpaceAvailability
      summary: Get the free, taken and closed intervals of up to 62 days
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date-time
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
                $ref: '#/components/schemas/Timeline'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/{spaceId}/card:
    get:
      operationId: getSpaceCard
      summary: Get one search result, with its total whether or not the period is
        free
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date-time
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
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date-time
      tags:
      - spaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpaceCard'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/{spaceId}/quote:
    get:
      operationId: getSpaceQuote
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date-time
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
                $ref: '#/components/schemas/Quote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/{spaceId}/rating-distribution:
    get:
      operationId: getRatingDistribution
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
                $ref: '#/components/schemas/RatingDistribution'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/{spaceId}/reviews:
    get:
      operationId: listSpaceReviews
      summary: List a space's reviews, newest first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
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
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/{spaceId}/series-quote:
    get:
      operationId: getSeriesQuote
      summary: Get the state of each day of a repeat booking, and the price of the
        free days
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: lastDate
        schema:
          type: string
          format: date
        description: At most 29 days after the local date of `start`.
        required: true
      - in: path
        name: spaceId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: weekdays
        schema:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          maxItems: 7
          minItems: 1
        description: 0 is Monday.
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
                $ref: '#/components/schemas/SeriesQuote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/{spaceId}/thread:
    post:
      operationId: openSpaceThread
      summary: Get or create the caller's thread with the space's owner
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
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/search:
    get:
      operationId: searchSpaces
      summary: List the 100 spaces in a bounding box nearest to lat and lon, or to
        its centre
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
          maxLength: 120
        description: west,south,east,north. west exceeds east across the antimeridian.
        required: true
      - in: query
        name: covered
        schema:
          type: boolean
        description: 'true: covered, underground or garage. false: open air.'
      - in: query
        name: end
        schema:
          type: string
          format: date-time
      - in: query
        name: evCharging
        schema:
          type: boolean
        description: false does not filter.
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
        name: maxPricePerHour
        schema:
          type: integer
          maximum: 100000000
          minimum: 0
        description: Kopecks.
      - in: query
        name: minHeightCm
        schema:
          type: integer
          maximum: 1000
          minimum: 0
        description: The vehicle's height. Spaces without a stated height pass.
      - in: query
        name: sort
        schema:
          enum:
          - distance
          - total
          - rating
          type: string
          x-spec-enum-id: 18c416da9aadb1ac
          default: distance
          minLength: 1
        description: |-
          Without a period, `total` sorts by the hourly price.

          * `distance` - distance
          * `total` - total
          * `rating` - rating
      - in: query
        name: start
        schema:
          type: string
          format: date-time
      tags:
      - spaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpaceCardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spaces/typical-prices:
    get:
      operationId: getTypicalPrices
      summary: Get the middle half of the prices of comparable spaces within 1.5 km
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
      - in: query
        name: type
        schema:
          enum:
          - open
          - covered
          - underground
          - garage
          type: string
          x-spec-enum-id: dfa4915ae28d276d
          minLength: 1
        description: |-
          * `open` - open
          * `covered` - covered
          * `underground` - underground
          * `garage` - garage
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
                $ref: '#/components/schemas/TypicalPrices'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /support/thread:
    post:
      operationId: openSupportThread
      summary: Get or create the caller's support thread
      tags:
      - support
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads:
    get:
      operationId: listThreads
      summary: List the caller's threads, most recently active first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThreadSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{threadId}:
    get:
      operationId: getThread
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{threadId}/messages:
    get:
      operationId: listMessages
      summary: List a thread's messages, newest first
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{threadId}/read:
    post:
      operationId: markThreadRead
      summary: Mark the messages up to a sequence number as read
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkRequest'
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
  /threads/unread-count:
    get:
      operationId: getUnreadMessageCount
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Attachment:
      type: object
      description: A chat, dispute or support photo. Its URLs expire, so cache the
        image by `id`.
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
    AvailabilityRule:
      type: object
      description: Local hours of one weekday. A rule whose `to` is not after `from`
        ends the next day.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        spaceId:
          type: string
          format: uuid
          readOnly: true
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
      - id
      - spaceId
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
    Balance:
      type: object
      properties:
        upcoming:
          type: integer
          description: Not due yet. Includes `disputed`.
        disputed:
          type: integer
        due:
          type: integer
          description: Negative when a refund has followed a payout.
        paidOut:
          type: integer
      required:
      - disputed
      - due
      - paidOut
      - upcoming
    BankDetailsRequest:
      type: object
      properties:
        recipientName:
          type: string
          minLength: 1
          maxLength: 160
        bic:
          type: string
          minLength: 1
        accountNumber:
          type: string
          minLength: 1
      required:
      - accountNumber
      - bic
      - recipientName
    Block:
      type: object
      properties:
        id:
          type: string
          format: uuid
        blockerId:
          type: string
          format: uuid
        blockedId:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/PublicUser'
        createdAt:
          type: string
          format: date-time
      required:
      - blockedId
      - blockerId
      - createdAt
      - id
      - user
    BlockingBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        end:
          type: string
          format: date-time
        timeZone:
          type: string
      required:
      - end
      - id
      - timeZone
    BookedSpace:
      type: object
      description: The space of a booking, with the location that it had when the
        booking was made.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        coverThumbnailUrl:
          type: string
          format: uri
          nullable: true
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
      required:
      - address
      - coverThumbnailUrl
      - id
      - lat
      - lon
      - timeZone
      - title
    Booking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - requested
          - awaitingPayment
          - paid
          - active
          - completed
          - declined
          - cancelled
          - expired
          type: string
          description: |-
            * `requested` - requested
            * `awaitingPayment` - awaitingPayment
            * `paid` - paid
            * `active` - active
            * `completed` - completed
            * `declined` - declined
            * `cancelled` - cancelled
            * `expired` - expired
          x-spec-enum-id: 04a3940e36a4764f
        spaceId:
          type: string
          format: uuid
        driverId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        space:
          $ref: '#/components/schemas/BookedSpace'
        driver:
          $ref: '#/components/schemas/PublicUser'
        owner:
          $ref: '#/components/schemas/PublicUser'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        combinedStart:
          type: string
          format: date-time
          description: The start of the paid chain.
        combinedEnd:
          type: string
          format: date-time
          description: The end of the last paid extension.
        originalBookingId:
          type: string
          format: uuid
          nullable: true
          description: Set on an extension.
        series:
          allOf:
          - $ref: '#/components/schemas/SeriesSummary'
          nullable: true
          readOnly: true
        plate:
          type: string
        note:
          type: string
        total:
          type: integer
        answerDeadline:
          type: string
          format: date-time
          nullable: true
        paymentDeadline:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        viewerRole:
          enum:
          - driver
          - owner
          type: string
          description: |-
            * `driver` - driver
            * `owner` - owner
          x-spec-enum-id: 669ac074e4929d09
          readOnly: true
        allowedActions:
          type: array
          items:
            enum:
            - pay
            - cancel
            - accept
            - decline
            - extend
            - changePlate
            type: string
          readOnly: true
        rules:
          type: string
        closedBy:
          enum:
          - driver
          - owner
          - staff
          - system
          - ''
          type: string
          x-spec-enum-id: c36568b2c9afc8a1
          description: |-
            Who declined or cancelled the booking.

            * `driver` - driver
            * `owner` - owner
            * `staff` - staff
            * `system` - system
        declineReason:
          type: string
        cancelReason:
          type: string
        paymentId:
          type: string
          format: uuid
          nullable: true
        paymentStatus:
          enum:
          - pending
          - succeeded
          - failed
          - refunded
          - null
          type: string
          description: |-
            * `pending` - pending
            * `succeeded` - succeeded
            * `failed` - failed
            * `refunded` - refunded
          x-spec-enum-id: 1525ac10f60e4fa7
          nullable: true
          readOnly: true
        price:
          allOf:
          - $ref: '#/components/schemas/Price'
          readOnly: true
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
          readOnly: true
        accessInfo:
          type: string
          nullable: true
          readOnly: true
        accessDeadline:
          type: string
          format: date-time
          readOnly: true
        freeCancellationDeadline:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        cancellationRefund:
          type: integer
          nullable: true
          description: The refund, extensions included, if the caller cancels now;
            null if they cannot.
          readOnly: true
        extensions:
          type: array
          items:
            $ref: '#/components/schemas/LinkedBooking'
          readOnly: true
        seriesDays:
          type: array
          items:
            $ref: '#/components/schemas/LinkedBooking'
          readOnly: true
        seriesCancellation:
          allOf:
          - $ref: '#/components/schemas/SeriesCancellation'
          nullable: true
          readOnly: true
        renewal:
          allOf:
          - $ref: '#/components/schemas/Renewal'
          nullable: true
          readOnly: true
      required:
      - accessDeadline
      - accessInfo
      - allowedActions
      - answerDeadline
      - cancelReason
      - cancellationRefund
      - closedBy
      - combinedEnd
      - combinedStart
      - createdAt
      - declineReason
      - driver
      - driverId
      - end
      - extensions
      - freeCancellationDeadline
      - id
      - note
      - originalBookingId
      - owner
      - ownerId
      - paymentDeadline
      - paymentId
      - paymentStatus
      - plate
      - price
      - refunds
      - renewal
      - rules
      - series
      - seriesCancellation
      - seriesDays
      - space
      - spaceId
      - start
      - status
      - total
      - viewerRole
    BookingConflicts:
      type: object
      properties:
        bookings:
          type: array
          items:
            $ref: '#/components/schemas/BookingSummary'
          description: The earliest conflicts.
        bookingCount:
          type: integer
          description: The number of all conflicts.
      required:
      - bookingCount
      - bookings
    BookingCounts:
      type: object
      properties:
        upcomingCount:
          type: integer
        activeCount:
          type: integer
      required:
      - activeCount
      - upcomingCount
    BookingDisputes:
      type: object
      properties:
        disputes:
          type: array
          items:
            $ref: '#/components/schemas/Dispute'
        canOpen:
          type: boolean
      required:
      - canOpen
      - disputes
    BookingReview:
      type: object
      properties:
        review:
          allOf:
          - $ref: '#/components/schemas/Review'
          nullable: true
      required:
      - review
    BookingSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - requested
          - awaitingPayment
          - paid
          - active
          - completed
          - declined
          - cancelled
          - expired
          type: string
          description: |-
            * `requested` - requested
            * `awaitingPayment` - awaitingPayment
            * `paid` - paid
            * `active` - active
            * `completed` - completed
            * `declined` - declined
            * `cancelled` - cancelled
            * `expired` - expired
          x-spec-enum-id: 04a3940e36a4764f
        spaceId:
          type: string
          format: uuid
        driverId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        space:
          $ref: '#/components/schemas/BookedSpace'
        driver:
          $ref: '#/components/schemas/PublicUser'
        owner:
          $ref: '#/components/schemas/PublicUser'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        combinedStart:
          type: string
          format: date-time
          description: The start of the paid chain.
        combinedEnd:
          type: string
          format: date-time
          description: The end of the last paid extension.
        originalBookingId:
          type: string
          format: uuid
          nullable: true
          description: Set on an extension.
        series:
          allOf:
          - $ref: '#/components/schemas/SeriesSummary'
          nullable: true
          readOnly: true
        plate:
          type: string
        note:
          type: string
        total:
          type: integer
        answerDeadline:
          type: string
          format: date-time
          nullable: true
        paymentDeadline:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        viewerRole:
          enum:
          - driver
          - owner
          type: string
          description: |-
            * `driver` - driver
            * `owner` - owner
          x-spec-enum-id: 669ac074e4929d09
          readOnly: true
        allowedActions:
          type: array
          items:
            enum:
            - pay
            - cancel
            - accept
            - decline
            - extend
            - changePlate
            type: string
          readOnly: true
      required:
      - allowedActions
      - answerDeadline
      - combinedEnd
      - combinedStart
      - createdAt
      - driver
      - driverId
      - end
      - id
      - note
      - originalBookingId
      - owner
      - ownerId
      - paymentDeadline
      - plate
      - series
      - space
      - spaceId
      - start
      - status
      - total
      - viewerRole
    CancelBookingRequest:
      type: object
      properties:
        reason:
          type: string
          description: Required from the owner.
          maxLength: 500
        expectedRefund:
          type: integer
          minimum: 0
          description: The `cancellationRefund` that the caller confirmed.
    CancelSeriesRequest:
      type: object
      properties:
        expectedRefund:
          type: integer
          minimum: 0
          description: The `seriesCancellation.refund` that the driver confirmed.
    ChangePayoutAccountRequest:
      type: object
      properties:
        recipientName:
          type: string
          minLength: 1
          maxLength: 160
        bic:
          type: string
          minLength: 1
        accountNumber:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - accountNumber
      - bic
      - code
      - recipientName
    ChangePlateRequest:
      type: object
      properties:
        plate:
          type: string
          minLength: 1
      required:
      - plate
    Checkout:
      type: object
      properties:
        checkoutUrl:
          type: string
          format: uri
      required:
      - checkoutUrl
    City:
      type: object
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
    ClosedDates:
      type: object
      properties:
        spaces:
          type: array
          items:
            $ref: '#/components/schemas/SpaceClosedDates'
      required:
      - spaces
    ClosedDatesChangeRequest:
      type: object
      description: An inclusive range of dates, which each space reads in its own
        time zone.
      properties:
        spaceId:
          type: string
          format: uuid
          description: Omit for all the caller's spaces.
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
        isClosed:
          type: boolean
      required:
      - firstDate
      - isClosed
      - lastDate
    Cluster:
      type: object
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        spaceCount:
          type: integer
      required:
      - lat
      - lon
      - spaceCount
    Config:
      type: object
      properties:
        defaultCity:
          $ref: '#/components/schemas/City'
        operatorContact:
          type: string
      required:
      - defaultCity
      - operatorContact
    CreateBlockRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    CreateBookingRequest:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        spaceId:
          type: string
          format: uuid
        plate:
          type: string
          minLength: 1
        note:
          type: string
          maxLength: 500
        expectedTotal:
          type: integer
          minimum: 0
          description: The quote's total.
        originalBookingId:
          type: string
          format: uuid
          description: Makes this an extension, which starts at that `combinedEnd`.
        repeatDates:
          type: array
          items:
            type: string
            format: date
          description: 'Makes this a series: the local times of the period on exactly
            these dates.'
          maxItems: 30
          minItems: 2
        startsCheckout:
          type: boolean
          description: Also start the checkout, which saves the request to `/pay`.
      required:
      - end
      - expectedTotal
      - plate
      - spaceId
      - start
    CreateReportRequest:
      type: object
      properties:
        targetType:
          enum:
          - space
          - review
          - message
          - thread
          type: string
          description: |-
            * `space` - space
            * `review` - review
            * `message` - message
            * `thread` - thread
          x-spec-enum-id: 4adfbe502243cc2c
        targetId:
          type: string
          format: uuid
        reason:
          enum:
          - spam
          - fraud
          - offensive
          - wrongInfo
          - other
          type: string
          description: |-
            * `spam` - spam
            * `fraud` - fraud
            * `offensive` - offensive
            * `wrongInfo` - wrongInfo
            * `other` - other
          x-spec-enum-id: 1fdf95e486ea1bc4
        comment:
          type: string
          maxLength: 1000
      required:
      - reason
      - targetId
      - targetType
    CreateReviewRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          maxLength: 1000
      required:
      - rating
    CreatedBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - requested
          - awaitingPayment
          - paid
          - active
          - completed
          - declined
          - cancelled
          - expired
          type: string
          description: |-
            * `requested` - requested
            * `awaitingPayment` - awaitingPayment
            * `paid` - paid
            * `active` - active
            * `completed` - completed
            * `declined` - declined
            * `cancelled` - cancelled
            * `expired` - expired
          x-spec-enum-id: 04a3940e36a4764f
        spaceId:
          type: string
          format: uuid
        driverId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        space:
          $ref: '#/components/schemas/BookedSpace'
        driver:
          $ref: '#/components/schemas/PublicUser'
        owner:
          $ref: '#/components/schemas/PublicUser'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        combinedStart:
          type: string
          format: date-time
          description: The start of the paid chain.
        combinedEnd:
          type: string
          format: date-time
          description: The end of the last paid extension.
        originalBookingId:
          type: string
          format: uuid
          nullable: true
          description: Set on an extension.
        series:
          allOf:
          - $ref: '#/components/schemas/SeriesSummary'
          nullable: true
          readOnly: true
        plate:
          type: string
        note:
          type: string
        total:
          type: integer
        answerDeadline:
          type: string
          format: date-time
          nullable: true
        paymentDeadline:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        viewerRole:
          enum:
          - driver
          - owner
          type: string
          description: |-
            * `driver` - driver
            * `owner` - owner
          x-spec-enum-id: 669ac074e4929d09
          readOnly: true
        allowedActions:
          type: array
          items:
            enum:
            - pay
            - cancel
            - accept
            - decline
            - extend
            - changePlate
            type: string
          readOnly: true
        rules:
          type: string
        closedBy:
          enum:
          - driver
          - owner
          - staff
          - system
          - ''
          type: string
          x-spec-enum-id: c36568b2c9afc8a1
          description: |-
            Who declined or cancelled the booking.

            * `driver` - driver
            * `owner` - owner
            * `staff` - staff
            * `system` - system
        declineReason:
          type: string
        cancelReason:
          type: string
        paymentId:
          type: string
          format: uuid
          nullable: true
        paymentStatus:
          enum:
          - pending
          - succeeded
          - failed
          - refunded
          - null
          type: string
          description: |-
            * `pending` - pending
            * `succeeded` - succeeded
            * `failed` - failed
            * `refunded` - refunded
          x-spec-enum-id: 1525ac10f60e4fa7
          nullable: true
          readOnly: true
        price:
          allOf:
          - $ref: '#/components/schemas/Price'
          readOnly: true
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
          readOnly: true
        accessInfo:
          type: string
          nullable: true
          readOnly: true
        accessDeadline:
          type: string
          format: date-time
          readOnly: true
        freeCancellationDeadline:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        cancellationRefund:
          type: integer
          nullable: true
          description: The refund, extensions included, if the caller cancels now;
            null if they cannot.
          readOnly: true
        extensions:
          type: array
          items:
            $ref: '#/components/schemas/LinkedBooking'
          readOnly: true
        seriesDays:
          type: array
          items:
            $ref: '#/components/schemas/LinkedBooking'
          readOnly: true
        seriesCancellation:
          allOf:
          - $ref: '#/components/schemas/SeriesCancellation'
          nullable: true
          readOnly: true
        renewal:
          allOf:
          - $ref: '#/components/schemas/Renewal'
          nullable: true
          readOnly: true
        checkoutUrl:
          type: string
          nullable: true
          description: Null without `startsCheckout`, for a request, and while the
            provider is unavailable.
          readOnly: true
      required:
      - accessDeadline
      - accessInfo
      - allowedActions
      - answerDeadline
      - cancelReason
      - cancellationRefund
      - checkoutUrl
      - closedBy
      - combinedEnd
      - combinedStart
      - createdAt
      - declineReason
      - driver
      - driverId
      - end
      - extensions
      - freeCancellationDeadline
      - id
      - note
      - originalBookingId
      - owner
      - ownerId
      - paymentDeadline
      - paymentId
      - paymentStatus
      - plate
      - price
      - refunds
      - renewal
      - rules
      - series
      - seriesCancellation
      - seriesDays
      - space
      - spaceId
      - start
      - status
      - total
      - viewerRole
    DeclineBookingRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    DeletionPreview:
      type: object
      properties:
        blockingBooking:
          allOf:
          - $ref: '#/components/schemas/BlockingBooking'
          nullable: true
        unpaidEarnings:
          type: integer
          description: Kopecks, due or upcoming.
        hasPayoutAccount:
          type: boolean
      required:
      - blockingBooking
      - hasPayoutAccount
      - unpaidEarnings
    Dispute:
      type: object
      description: A dispute as one party sees it. The text and photos go only to
        the party who opened it.
      properties:
        id:
          type: string
          format: uuid
        bookingId:
          type: string
          format: uuid
        openedBy:
          type: string
          format: uuid
        reason:
          enum:
          - cannotPark
          - notAsDescribed
          - damage
          - overstay
          - payment
          - other
          type: string
          description: |-
            * `cannotPark` - cannotPark
            * `notAsDescribed` - notAsDescribed
            * `damage` - damage
            * `overstay` - overstay
            * `payment` - payment
            * `other` - other
          x-spec-enum-id: d590f24e4bc666c8
        text:
          type: string
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
          readOnly: true
        isUrgent:
          type: boolean
        status:
          enum:
          - open
          - resolved
          - rejected
          type: string
          description: |-
            * `open` - open
            * `resolved` - resolved
            * `rejected` - rejected
          x-spec-enum-id: e288e15a9037912c
        resolution:
          type: string
        refundAmount:
          type: integer
          nullable: true
        threadId:
          type: string
          format: uuid
          description: The caller's thread with staff.
        createdAt:
          type: string
          format: date-time
      required:
      - bookingId
      - createdAt
      - id
      - isUrgent
      - openedBy
      - photos
      - reason
      - refundAmount
      - resolution
      - status
      - text
      - threadId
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
    Earnings:
      type: object
      properties:
        balance:
          $ref: '#/components/schemas/Balance'
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthEarnings'
        payoutAccount:
          allOf:
          - $ref: '#/components/schemas/PayoutAccount'
          nullable: true
      required:
      - balance
      - months
      - payoutAccount
    Error:
      type: object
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
    ExportLink:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    FullDayOffer:
      type: object
      properties:
        end:
          type: string
          format: date-time
        total:
          type: integer
      required:
      - end
      - total
    IncomingBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - requested
          - awaitingPayment
          - paid
          - active
          - completed
          - declined
          - cancelled
          - expired
          type: string
          description: |-
            * `requested` - requested
            * `awaitingPayment` - awaitingPayment
            * `paid` - paid
            * `active` - active
            * `completed` - completed
            * `declined` - declined
            * `cancelled` - cancelled
            * `expired` - expired
          x-spec-enum-id: 04a3940e36a4764f
        spaceId:
          type: string
          format: uuid
        driverId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        space:
          $ref: '#/components/schemas/BookedSpace'
        driver:
          $ref: '#/components/schemas/PublicUser'
        owner:
          $ref: '#/components/schemas/PublicUser'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        combinedStart:
          type: string
          format: date-time
          description: The start of the paid chain.
        combinedEnd:
          type: string
          format: date-time
          description: The end of the last paid extension.
        originalBookingId:
          type: string
          format: uuid
          nullable: true
          description: Set on an extension.
        series:
          allOf:
          - $ref: '#/components/schemas/SeriesSummary'
          nullable: true
          readOnly: true
        plate:
          type: string
        note:
          type: string
        total:
          type: integer
        answerDeadline:
          type: string
          format: date-time
          nullable: true
        paymentDeadline:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        viewerRole:
          enum:
          - driver
          - owner
          type: string
          description: |-
            * `driver` - driver
            * `owner` - owner
          x-spec-enum-id: 669ac074e4929d09
          readOnly: true
        allowedActions:
          type: array
          items:
            enum:
            - pay
            - cancel
            - accept
            - decline
            - extend
            - changePlate
            type: string
          readOnly: true
        driverCompletedBookingCount:
          type: integer
      required:
      - allowedActions
      - answerDeadline
      - combinedEnd
      - combinedStart
      - createdAt
      - driver
      - driverCompletedBookingCount
      - driverId
      - end
      - id
      - note
      - originalBookingId
      - owner
      - ownerId
      - paymentDeadline
      - plate
      - series
      - space
      - spaceId
      - start
      - status
      - total
      - viewerRole
    Interval:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        state:
          enum:
          - free
          - taken
          - closed
          type: string
          description: |-
            * `free` - free
            * `taken` - taken
            * `closed` - closed
          x-spec-enum-id: 0633565e8a6398b6
      required:
      - end
      - start
      - state
    LinkedBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - requested
          - awaitingPayment
          - paid
          - active
          - completed
          - declined
          - cancelled
          - expired
          type: string
          description: |-
            * `requested` - requested
            * `awaitingPayment` - awaitingPayment
            * `paid` - paid
            * `active` - active
            * `completed` - completed
            * `declined` - declined
            * `cancelled` - cancelled
            * `expired` - expired
          x-spec-enum-id: 04a3940e36a4764f
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        total:
          type: integer
      required:
      - end
      - id
      - start
      - status
      - total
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
    MapMarkers:
      type: object
      description: The pins and clusters of a bounding box.
      properties:
        pins:
          type: array
          items:
            $ref: '#/components/schemas/Pin'
        clusters:
          type: array
          items:
            $ref: '#/components/schemas/Cluster'
        timeZone:
          type: string
          description: The IANA zone at the centre of the box.
      required:
      - clusters
      - pins
      - timeZone
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        sequence:
          type: integer
          description: 1, 2, 3… within the thread, without gaps.
        clientId:
          type: string
        senderId:
          type: string
          format: uuid
          nullable: true
          description: Null for a reply from staff.
        text:
          type: string
          description: Empty if hidden, or erased with the sender's account.
        attachmentUrl:
          type: string
          format: uri
          nullable: true
        attachmentThumbnailUrl:
          type: string
          format: uri
          nullable: true
        hidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - attachmentThumbnailUrl
      - attachmentUrl
      - clientId
      - createdAt
      - hidden
      - id
      - senderId
      - sequence
      - text
      - threadId
    MonthEarnings:
      type: object
      properties:
        amount:
          type: integer
        bookingCount:
          type: integer
        month:
          type: string
          format: date
          description: YYYY-MM
      required:
      - amount
      - bookingCount
      - month
    MonthReport:
      type: object
      properties:
        amount:
          type: integer
        bookingCount:
          type: integer
        month:
          type: string
          format: date
          description: YYYY-MM
        dailyAmounts:
          type: array
          items:
            type: integer
          description: One amount for each day of the month.
        spaces:
          type: array
          items:
            $ref: '#/components/schemas/SpaceEarnings'
      required:
      - amount
      - bookingCount
      - dailyAmounts
      - month
      - spaces
    NearestPlace:
      type: object
      properties:
        place:
          allOf:
          - $ref: '#/components/schemas/Place'
          nullable: true
      required:
      - place
    OpenDisputeRequest:
      type: object
      properties:
        reason:
          enum:
          - cannotPark
          - notAsDescribed
          - damage
          - overstay
          - payment
          - other
          type: string
          description: |-
            * `cannotPark` - cannotPark
            * `notAsDescribed` - notAsDescribed
            * `damage` - damage
            * `overstay` - overstay
            * `payment` - payment
            * `other` - other
          x-spec-enum-id: d590f24e4bc666c8
        text:
          type: string
          maxLength: 2000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
      required:
      - reason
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
            $ref: '#/components/schemas/SpacePhoto'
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
    PaginatedBlockList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        nextCursor:
          type: string
          nullable: true
    PaginatedBookingSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookingSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedIncomingBookingList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/IncomingBooking'
        nextCursor:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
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
    PaginatedPayoutList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payout'
        nextCursor:
          type: string
          nullable: true
    PaginatedReviewList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        nextCursor:
          type: string
          nullable: true
    PaginatedThreadSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ThreadSummary'
        nextCursor:
          type: string
          nullable: true
    Pass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - requested
          - awaitingPayment
          - paid
          - active
          - completed
          - declined
          - cancelled
          - expired
          type: string
          description: |-
            * `requested` - requested
            * `awaitingPayment` - awaitingPayment
            * `paid` - paid
            * `active` - active
            * `completed` - completed
            * `declined` - declined
            * `cancelled` - cancelled
            * `expired` - expired
          x-spec-enum-id: 04a3940e36a4764f
        spaceId:
          type: string
          format: uuid
        driverId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        space:
          $ref: '#/components/schemas/BookedSpace'
        driver:
          $ref: '#/components/schemas/PublicUser'
        owner:
          $ref: '#/components/schemas/PublicUser'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        combinedStart:
          type: string
          format: date-time
          description: The start of the paid chain.
        combinedEnd:
          type: string
          format: date-time
          description: The end of the last paid extension.
        originalBookingId:
          type: string
          format: uuid
          nullable: true
          description: Set on an extension.
        series:
          allOf:
          - $ref: '#/components/schemas/SeriesSummary'
          nullable: true
          readOnly: true
        plate:
          type: string
        note:
          type: string
        total:
          type: integer
        answerDeadline:
          type: string
          format: date-time
          nullable: true
        paymentDeadline:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        viewerRole:
          enum:
          - driver
          - owner
          type: string
          description: |-
            * `driver` - driver
            * `owner` - owner
          x-spec-enum-id: 669ac074e4929d09
          readOnly: true
        allowedActions:
          type: array
          items:
            enum:
            - pay
            - cancel
            - accept
            - decline
            - extend
            - changePlate
            type: string
          readOnly: true
        rules:
          type: string
        accessInfo:
          type: string
        accessDeadline:
          type: string
          format: date-time
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
          readOnly: true
      required:
      - accessDeadline
      - accessInfo
      - allowedActions
      - answerDeadline
      - combinedEnd
      - combinedStart
      - createdAt
      - driver
      - driverId
      - end
      - id
      - note
      - originalBookingId
      - owner
      - ownerId
      - paymentDeadline
      - photos
      - plate
      - rules
      - series
      - space
      - spaceId
      - start
      - status
      - total
      - viewerRole
    PassList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Pass'
      required:
      - results
    PatchedUpdateProfileRequest:
      type: object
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
    Payout:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        amount:
          type: integer
        transferReference:
          type: string
      required:
      - amount
      - createdAt
      - id
      - transferReference
    PayoutAccount:
      type: object
      properties:
        recipientName:
          type: string
        bic:
          type: string
        lastDigits:
          type: string
          readOnly: true
      required:
      - bic
      - lastDigits
      - recipientName
    Pin:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        pricePerHour:
          type: integer
        evCharging:
          type: boolean
      required:
      - evCharging
      - id
      - lat
      - lon
      - pricePerHour
    Place:
      type: object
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
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
      required:
      - results
    Price:
      type: object
      properties:
        dayCount:
          type: integer
        pricePerDay:
          type: integer
          nullable: true
        hourCount:
          type: integer
        pricePerHour:
          type: integer
        total:
          type: integer
      required:
      - dayCount
      - hourCount
      - pricePerDay
      - pricePerHour
      - total
    PriceRange:
      type: object
      properties:
        low:
          type: integer
        high:
          type: integer
        spaceCount:
          type: integer
      required:
      - high
      - low
      - spaceCount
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
    ProposedAvailabilityRequest:
      type: object
      properties:
        availability:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityRuleRequest'
          maxItems: 28
      required:
      - availability
    PublicPhoto:
      type: object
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
      properties:
        token:
          type: string
          minLength: 1
          description: The device's APNs or FCM token.
          maxLength: 512
      required:
      - token
    Quote:
      type: object
      properties:
        total:
          type: integer
        price:
          $ref: '#/components/schemas/Price'
        isAvailable:
          type: boolean
        freeCancellationDeadline:
          type: string
          format: date-time
          nullable: true
        fullDayOffer:
          allOf:
          - $ref: '#/components/schemas/FullDayOffer'
          nullable: true
      required:
      - freeCancellationDeadline
      - fullDayOffer
      - isAvailable
      - price
      - total
    QuotedDay:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        state:
          enum:
          - free
          - taken
          - closed
          type: string
          description: |-
            * `free` - free
            * `taken` - taken
            * `closed` - closed
          x-spec-enum-id: 0633565e8a6398b6
        date:
          type: string
          format: date
          description: The local date of `start`.
        total:
          type: integer
          description: The price of the day, whatever its state.
      required:
      - date
      - end
      - start
      - state
      - total
    RatingCount:
      type: object
      properties:
        rating:
          type: integer
        reviewCount:
          type: integer
      required:
      - rating
      - reviewCount
    RatingDistribution:
      type: object
      properties:
        ratings:
          type: array
          items:
            $ref: '#/components/schemas/RatingCount'
      required:
      - ratings
    ReadMarkRequest:
      type: object
      properties:
        sequence:
          type: integer
          minimum: 0
      required:
      - sequence
    Refund:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
        reason:
          enum:
          - cancellation
          - dispute
          - unappliedCharge
          type: string
          description: |-
            * `cancellation` - cancellation
            * `dispute` - dispute
            * `unappliedCharge` - unappliedCharge
          x-spec-enum-id: d0d7444dcb05d7d0
        status:
          enum:
          - pending
          - succeeded
          type: string
          description: |-
            * `pending` - pending
            * `succeeded` - succeeded
          x-spec-enum-id: 9e71f8f506e91824
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - createdAt
      - id
      - reason
      - status
    Renewal:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        repeatDates:
          type: array
          items:
            type: string
            format: date
          nullable: true
        total:
          type: integer
      required:
      - end
      - repeatDates
      - start
      - total
    Report:
      type: object
      properties:
        targetType:
          enum:
          - space
          - review
          - message
          - thread
          type: string
          description: |-
            * `space` - space
            * `review` - review
            * `message` - message
            * `thread` - thread
          x-spec-enum-id: 4adfbe502243cc2c
        targetId:
          type: string
          format: uuid
        reason:
          enum:
          - spam
          - fraud
          - offensive
          - wrongInfo
          - other
          type: string
          description: |-
            * `spam` - spam
            * `fraud` - fraud
            * `offensive` - offensive
            * `wrongInfo` - wrongInfo
            * `other` - other
          x-spec-enum-id: 1fdf95e486ea1bc4
        comment:
          type: string
          maxLength: 1000
        id:
          type: string
          format: uuid
        reporterId:
          type: string
          format: uuid
        status:
          enum:
          - new
          - actioned
          - dismissed
          type: string
          description: |-
            * `new` - new
            * `actioned` - actioned
            * `dismissed` - dismissed
          x-spec-enum-id: 138abfa15a85c48b
      required:
      - id
      - reason
      - reporterId
      - status
      - targetId
      - targetType
    RequestSummary:
      type: object
      properties:
        requestCount:
          type: integer
        earliestDeadline:
          type: string
          format: date-time
          nullable: true
      required:
      - earliestDeadline
      - requestCount
    Review:
      type: object
      properties:
        id:
          type: string
          format: uuid
        bookingId:
          type: string
          format: uuid
        spaceId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/PublicUser'
        rating:
          type: integer
        text:
          type: string
        hidden:
          type: boolean
          description: Only its author receives a hidden review.
        createdAt:
          type: string
          format: date-time
      required:
      - author
      - authorId
      - bookingId
      - createdAt
      - hidden
      - id
      - rating
      - spaceId
      - text
    ReviewState:
      type: object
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
      properties:
        resendAfterSeconds:
          type: integer
      required:
      - resendAfterSeconds
    SeriesCancellation:
      type: object
      properties:
        dayCount:
          type: integer
          description: The paid days that have not started.
        refundedDayCount:
          type: integer
          description: Those of them that are refunded.
        refund:
          type: integer
          description: The sum of their refunds, extensions included.
      required:
      - dayCount
      - refund
      - refundedDayCount
    SeriesQuote:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/QuotedDay'
        total:
          type: integer
          description: The price of the free days.
      required:
      - days
      - total
    SeriesSummary:
      type: object
      properties:
        dayCount:
          type: integer
        weekdays:
          type: array
          items:
            type: integer
        firstStart:
          type: string
          format: date-time
        lastStart:
          type: string
          format: date-time
        total:
          type: integer
      required:
      - dayCount
      - firstStart
      - lastStart
      - total
      - weekdays
    Space:
      type: object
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
            $ref: '#/components/schemas/SpacePhoto'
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
    SpaceCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        pricePerHour:
          type: integer
        evCharging:
          type: boolean
        title:
          type: string
        address:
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
        instantBooking:
          type: boolean
        pricePerDay:
          type: integer
          nullable: true
        ratingAvg:
          type: number
          format: double
        ratingCount:
          type: integer
        thumbnailUrl:
          type: string
          format: uri
          nullable: true
        distanceMeters:
          type: integer
          nullable: true
          description: From lat and lon; null without them.
        total:
          type: integer
          nullable: true
          description: For the period; null without one.
      required:
      - address
      - distanceMeters
      - evCharging
      - id
      - instantBooking
      - lat
      - lon
      - pricePerDay
      - pricePerHour
      - ratingAvg
      - ratingCount
      - thumbnailUrl
      - title
      - total
      - type
    SpaceCardList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SpaceCard'
      required:
      - results
    SpaceClosedDates:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        closedDates:
          type: array
          items:
            type: string
            format: date
      required:
      - closedDates
      - id
      - title
    SpaceEarnings:
      type: object
      properties:
        amount:
          type: integer
        bookingCount:
          type: integer
        spaceId:
          type: string
          format: uuid
        title:
          type: string
      required:
      - amount
      - bookingCount
      - spaceId
      - title
    SpacePhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the upload.
        spaceId:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        thumbnailUrl:
          type: string
          format: uri
        order:
          type: integer
          description: 0 is the cover.
      required:
      - id
      - order
      - spaceId
      - thumbnailUrl
      - url
    SpaceRevision:
      type: object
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
    Thread:
      type: object
      description: A thread as one member sees it.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - booking
          - dispute
          - support
          type: string
          description: |-
            * `booking` - booking
            * `dispute` - dispute
            * `support` - support
          x-spec-enum-id: 8e80d6a9d367ae00
        memberIds:
          type: array
          items:
            type: string
            format: uuid
        counterpart:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          nullable: true
          description: Null in a thread with staff.
        space:
          allOf:
          - $ref: '#/components/schemas/ThreadSpace'
          nullable: true
        spacePhotoUrl:
          type: string
          format: uri
          nullable: true
        bookingId:
          type: string
          format: uuid
          nullable: true
          description: The disputed or latest booking.
        disputeId:
          type: string
          format: uuid
          nullable: true
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        lastMessageAt:
          type: string
          format: date-time
          nullable: true
        unreadCount:
          type: integer
        booking:
          allOf:
          - $ref: '#/components/schemas/ThreadBooking'
          nullable: true
          readOnly: true
        readOnlyReason:
          enum:
          - blockedByMe
          - blockedByOther
          - userSuspended
          - userDeleted
          - closed
          - null
          type: string
          description: |-
            * `blockedByMe` - blockedByMe
            * `blockedByOther` - blockedByOther
            * `userSuspended` - userSuspended
            * `userDeleted` - userDeleted
            * `closed` - closed
          x-spec-enum-id: a0c11c9461110f7b
          nullable: true
          readOnly: true
      required:
      - booking
      - bookingId
      - counterpart
      - disputeId
      - id
      - kind
      - lastMessage
      - lastMessageAt
      - memberIds
      - readOnlyReason
      - space
      - spacePhotoUrl
      - unreadCount
    ThreadBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - requested
          - awaitingPayment
          - paid
          - active
          - completed
          - declined
          - cancelled
          - expired
          type: string
          description: |-
            * `requested` - requested
            * `awaitingPayment` - awaitingPayment
            * `paid` - paid
            * `active` - active
            * `completed` - completed
            * `declined` - declined
            * `cancelled` - cancelled
            * `expired` - expired
          x-spec-enum-id: 04a3940e36a4764f
        address:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        timeZone:
          type: string
      required:
      - address
      - end
      - id
      - start
      - status
      - timeZone
    ThreadSpace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        title:
          type: string
        address:
          type: string
      required:
      - address
      - id
      - ownerId
      - title
    ThreadSummary:
      type: object
      description: A thread as one member sees it.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - booking
          - dispute
          - support
          type: string
          description: |-
            * `booking` - booking
            * `dispute` - dispute
            * `support` - support
          x-spec-enum-id: 8e80d6a9d367ae00
        memberIds:
          type: array
          items:
            type: string
            format: uuid
        counterpart:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          nullable: true
          description: Null in a thread with staff.
        space:
          allOf:
          - $ref: '#/components/schemas/ThreadSpace'
          nullable: true
        spacePhotoUrl:
          type: string
          format: uri
          nullable: true
        bookingId:
          type: string
          format: uuid
          nullable: true
          description: The disputed or latest booking.
        disputeId:
          type: string
          format: uuid
          nullable: true
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        lastMessageAt:
          type: string
          format: date-time
          nullable: true
        unreadCount:
          type: integer
      required:
      - bookingId
      - counterpart
      - disputeId
      - id
      - kind
      - lastMessage
      - lastMessageAt
      - memberIds
      - space
      - spacePhotoUrl
      - unreadCount
    Timeline:
      type: object
      properties:
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/Interval'
      required:
      - intervals
    TypicalPrices:
      type: object
      description: A range is null when fewer than five comparable spaces have that
        price.
      properties:
        pricePerHour:
          allOf:
          - $ref: '#/components/schemas/PriceRange'
          nullable: true
        pricePerDay:
          allOf:
          - $ref: '#/components/schemas/PriceRange'
          nullable: true
      required:
      - pricePerDay
      - pricePerHour
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    Upload:
      type: object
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
      properties:
        id:
          type: string
          format: uuid
        userId:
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
      - userId
    Verification:
      type: object
      properties:
        token:
          type: string
          description: A session token, or a 5-minute deletion token for purpose `deleteAccount`.
        user:
          $ref: '#/components/schemas/Profile'
        deletionPreview:
          allOf:
          - $ref: '#/components/schemas/DeletionPreview'
          description: Comes with a deletion token, which cannot request it.
      required:
      - token
      - user
    VerifyCodeRequest:
      type: object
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
    deletionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
