// Written by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Answers 503 while the database is unreachable.
         */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Register Account
         * @description 409 `email_taken`, 429 `rate_limited`.
         */
        post: operations["registerAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Log In
         * @description 401 `invalid_credentials`, 429 `rate_limited`.
         */
        post: operations["logIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Refresh Tokens
         * @description Safe to retry until a returned refresh token is used. 401 `invalid_token`.
         */
        post: operations["refreshTokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log Out */
        post: operations["logOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description Mails a reset link if the account exists. 429 `rate_limited`.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Update Account
         * @description Sets the language of the account's mail.
         */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/me/data": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Account Data
         * @description Erases the account's records and files. 409 `order_pending`.
         */
        delete: operations["deleteAccountData"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Records */
        get: operations["pullRecords"];
        put?: never;
        /**
         * Push Records
         * @description 409 `data_erased` if `dataEpoch` is not the account's current one.
         */
        post: operations["pushRecords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments/{attachment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Attachment */
        get: operations["downloadAttachment"];
        /**
         * Upload Attachment
         * @description 413 over 10 MiB, 415 `unsupported_attachment_type`, 409 `attachment_quota_exceeded`.
         */
        put: operations["uploadAttachment"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicle-trims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Vehicle Trims */
        get: operations["listVehicleTrims"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vin/{vin}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Decode Vin
         * @description Lists the most likely trim first.
         *
         *     Errors: 422 `invalid_vin`, 422 `unsupported_make`, 404 `vin_not_decoded`.
         */
        get: operations["decodeVin"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catalog": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Catalog Parts
         * @description Lists the parts whose fitment keys contain `fitmentKey`.
         */
        get: operations["listCatalogParts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catalog/{part_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Catalog Part
         * @description Answers 404 `part_not_found` for an unknown or discontinued part.
         */
        get: operations["getCatalogPart"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/quote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Quote Order
         * @description Returns current prices, stock, shipping and tax. Needs no sign-in and reserves nothing.
         */
        post: operations["quoteOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Orders */
        get: operations["listOrders"];
        put?: never;
        /**
         * Place Order
         * @description Returns a paid, failed or pending order. A repeated request returns the same order.
         */
        post: operations["placeOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/by-key/{idempotency_key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Order By Key
         * @description Finds the order of a request whose response was lost.
         */
        get: operations["getOrderByKey"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Order
         * @description Asks the gateway first when the order's status is not confirmed.
         */
        get: operations["getOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel Order
         * @description Cancels a pending order, unless the gateway has already charged it.
         */
        post: operations["cancelOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/garages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Garages
         * @description Returns the partner garages and their free slots. Needs no sign-in.
         */
        get: operations["listGarages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Booking
         * @description Holds the slot with the status `requested`. A repeated request returns the same booking.
         */
        post: operations["requestBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{booking_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel Booking
         * @description Cancels a requested or confirmed booking that has not started, and frees its slot.
         */
        post: operations["cancelBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assistant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ask Assistant
         * @description Answers 429 `assistant_limit_reached`, with `details.resetsAt`, past the daily limit.
         */
        post: operations["askAssistant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountUpdateRequest */
        AccountUpdateRequest: {
            /**
             * Locale
             * @enum {string}
             */
            locale: "en" | "fr";
        };
        /**
         * AssistantBuildPart
         * @description A buildPart record. Only `name` and `system` are required.
         */
        AssistantBuildPart: {
            /** Installedat */
            installedAt?: string | null;
            /** Installedodokm */
            installedOdoKm?: number | null;
            /** Removedat */
            removedAt?: string | null;
            /** Removedodokm */
            removedOdoKm?: number | null;
            /** Createdat */
            createdAt?: string | null;
            /**
             * Vehicleid
             * @default vehicle
             */
            vehicleId?: string;
            /** Catalogpartid */
            catalogPartId?: string | null;
            /** Name */
            name: string;
            /**
             * System
             * @enum {string}
             */
            system: "Engine" | "Exhaust" | "Drivetrain" | "Braking" | "Suspension" | "Chassis";
            /**
             * State
             * @default installed
             * @enum {string}
             */
            state?: "planned" | "purchased" | "installed" | "removed";
            /**
             * Powerdeltakw
             * @default 0
             */
            powerDeltaKw?: number;
            /**
             * Torquedeltanm
             * @default 0
             */
            torqueDeltaNm?: number;
            /** Attributedeltas */
            attributeDeltas?: {
                [key: string]: number;
            };
            /** Orderid */
            orderId?: string | null;
            /** Ordernumber */
            orderNumber?: number | null;
            /** Previousinstalls */
            previousInstalls?: components["schemas"]["InstallPeriod"][];
            localizedNames?: components["schemas"]["LocalizedNames"] | null;
            /** Pricecents */
            priceCents?: number | null;
            /**
             * Quantity
             * @default 1
             */
            quantity?: number;
            /** Exclusivegroup */
            exclusiveGroup?: string | null;
            /** Requiredgroups */
            requiredGroups?: string[];
            /**
             * Notes
             * @default
             */
            notes?: string;
        };
        /** AssistantRequest */
        AssistantRequest: {
            /** Text */
            text: string;
            /**
             * Locale
             * @default en
             * @enum {string}
             */
            locale?: "en" | "fr";
            vehicle: components["schemas"]["VehicleData"];
            /** Parts */
            parts?: components["schemas"]["AssistantBuildPart"][];
            displayUnits?: components["schemas"]["DisplayUnits"];
            /**
             * Tracksummaries
             * @description The most recent first.
             */
            trackSummaries?: components["schemas"]["TrackSummary"][];
            /** Trackdays */
            trackDays?: components["schemas"]["TrackDay"][];
            /** Servicereminders */
            serviceReminders?: components["schemas"]["ServiceReminder"][];
            /**
             * Servicespendingcents
             * @default 0
             */
            serviceSpendingCents?: number;
            /**
             * Previousexchanges
             * @description The oldest first.
             */
            previousExchanges?: components["schemas"]["PreviousExchange"][];
        };
        /** AssistantResponse */
        AssistantResponse: {
            /**
             * Text
             * @description Plain text. A blank line separates paragraphs.
             */
            text: string;
            /** Partids */
            partIds: string[];
            /**
             * Parts
             * @description The parts of partIds, in the same order.
             */
            parts: components["schemas"]["CatalogItem"][];
            /**
             * Highlights
             * @description The passages of text to show in bold.
             */
            highlights: string[];
            /**
             * Suggestions
             * @description Questions to offer next.
             */
            suggestions: string[];
            /**
             * Topicids
             * @description The topics answered, the best first; none if unsure.
             */
            topicIds: string[];
            /** Remainingmessagecount */
            remainingMessageCount: number;
            /**
             * Resetsat
             * Format: date-time
             */
            resetsAt: string;
        };
        /** AttachmentResponse */
        AttachmentResponse: {
            /** Id */
            id: string;
            /** Contenttype */
            contentType: string;
            /** Sizebytes */
            sizeBytes: number;
        };
        /** BestLap */
        BestLap: {
            /** Timems */
            timeMs: number;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Conditions
             * @enum {string}
             */
            conditions: "dry" | "damp" | "wet";
            /**
             * Tire
             * @default
             */
            tire?: string;
            /** Pressureskpa */
            pressuresKpa?: number[] | null;
        };
        /** Body_uploadAttachment */
        Body_uploadAttachment: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** BookingData */
        BookingData: {
            /** Vehicleid */
            vehicleId: string;
            /** Garageid */
            garageId: string;
            /**
             * Slotstart
             * Format: date-time
             */
            slotStart: string;
            /**
             * Servicetype
             * @enum {string}
             */
            serviceType: "oil" | "brakes" | "tires" | "inspection" | "repair" | "other";
            /**
             * Status
             * @enum {string}
             */
            status: "requested" | "confirmed" | "declined" | "cancelled";
            /** Garagename */
            garageName: string;
            /** Garagecity */
            garageCity: string;
            /** Timezone */
            timeZone: string;
            /** Localslotstart */
            localSlotStart: string;
            /** Garageaddress */
            garageAddress: string;
            /** Garagephone */
            garagePhone: string;
            /** Garagenote */
            garageNote: string;
            /**
             * Requestedat
             * Format: date-time
             */
            requestedAt: string;
        };
        /** BookingRequest */
        BookingRequest: {
            /** Idempotencykey */
            idempotencyKey: string;
            /** Vehicleid */
            vehicleId: string;
            /**
             * Garageid
             * Format: uuid
             */
            garageId: string;
            /**
             * Slotstart
             * Format: date-time
             */
            slotStart: string;
            /**
             * Servicetype
             * @enum {string}
             */
            serviceType: "oil" | "brakes" | "tires" | "inspection" | "repair" | "other";
        };
        /**
         * BookingResponse
         * @description The id and data of the synced `booking` record.
         */
        BookingResponse: {
            /** Vehicleid */
            vehicleId: string;
            /** Garageid */
            garageId: string;
            /**
             * Slotstart
             * Format: date-time
             */
            slotStart: string;
            /**
             * Servicetype
             * @enum {string}
             */
            serviceType: "oil" | "brakes" | "tires" | "inspection" | "repair" | "other";
            /**
             * Status
             * @enum {string}
             */
            status: "requested" | "confirmed" | "declined" | "cancelled";
            /** Garagename */
            garageName: string;
            /** Garagecity */
            garageCity: string;
            /** Timezone */
            timeZone: string;
            /** Localslotstart */
            localSlotStart: string;
            /** Garageaddress */
            garageAddress: string;
            /** Garagephone */
            garagePhone: string;
            /** Garagenote */
            garageNote: string;
            /**
             * Requestedat
             * Format: date-time
             */
            requestedAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** BuildPartData */
        BuildPartData: {
            /** Installedat */
            installedAt?: string | null;
            /** Installedodokm */
            installedOdoKm?: number | null;
            /** Removedat */
            removedAt?: string | null;
            /** Removedodokm */
            removedOdoKm?: number | null;
            /** Createdat */
            createdAt?: string | null;
            /** Vehicleid */
            vehicleId: string;
            /** Catalogpartid */
            catalogPartId?: string | null;
            /** Name */
            name: string;
            /**
             * System
             * @enum {string}
             */
            system: "Engine" | "Exhaust" | "Drivetrain" | "Braking" | "Suspension" | "Chassis";
            /**
             * State
             * @enum {string}
             */
            state: "planned" | "purchased" | "installed" | "removed";
            /**
             * Powerdeltakw
             * @default 0
             */
            powerDeltaKw?: number;
            /**
             * Torquedeltanm
             * @default 0
             */
            torqueDeltaNm?: number;
            /** Attributedeltas */
            attributeDeltas?: {
                [key: string]: number;
            };
            /** Orderid */
            orderId?: string | null;
            /** Ordernumber */
            orderNumber?: number | null;
            /** Previousinstalls */
            previousInstalls?: components["schemas"]["InstallPeriod"][];
            localizedNames?: components["schemas"]["LocalizedNames"] | null;
            /** Pricecents */
            priceCents?: number | null;
            /**
             * Quantity
             * @default 1
             */
            quantity?: number;
            /** Exclusivegroup */
            exclusiveGroup?: string | null;
            /** Requiredgroups */
            requiredGroups?: string[];
            /**
             * Notes
             * @default
             */
            notes?: string;
        };
        /** CatalogItem */
        CatalogItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Sku */
            sku: string;
            /** Brand */
            brand: string;
            /** Name */
            name: string;
            /** Nameen */
            nameEn: string;
            /** Namefr */
            nameFr: string;
            /** Description */
            description: string;
            /**
             * System
             * @enum {string}
             */
            system: "Engine" | "Exhaust" | "Drivetrain" | "Braking" | "Suspension" | "Chassis";
            /** Pricecents */
            priceCents: number;
            /**
             * Currency
             * @default CAD
             * @constant
             */
            currency: "CAD";
            /**
             * Stockqty
             * @description Stock on hand less reservations.
             */
            stockQty: number;
            /**
             * Imageurl
             * @description A path relative to the API's address.
             */
            imageUrl: string | null;
            /**
             * Fitmentkeys
             * @description In a listing, at most 50 of the part's keys, always with the requested one.
             */
            fitmentKeys: string[];
            /** Powerdeltakw */
            powerDeltaKw: number;
            /** Torquedeltanm */
            torqueDeltaNm: number;
            /** Attributedeltas */
            attributeDeltas: {
                [key: string]: number;
            };
            /** Exclusivegroup */
            exclusiveGroup: string | null;
            /** Requiredgroups */
            requiredGroups: string[];
        };
        /** CatalogPage */
        CatalogPage: {
            /** Items */
            items: components["schemas"]["CatalogItem"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description The fitting parts that match the query, on all pages.
             */
            totalCount: number;
        };
        /** CursorRange */
        CursorRange: {
            /** Start */
            start: string;
            /** End */
            end: string;
        };
        /** DecodedVinResponse */
        DecodedVinResponse: {
            /** Year */
            year: number;
            /**
             * Make
             * @enum {string}
             */
            make: "Audi" | "BMW" | "Mercedes-Benz" | "Porsche" | "Volkswagen";
            /** Model */
            model: string;
            /** Trims */
            trims: components["schemas"]["VehicleTrim"][];
        };
        /**
         * DisplayUnits
         * @description The defaults are the units that Canadian owners speak in.
         */
        DisplayUnits: {
            /**
             * Distance
             * @default km
             * @enum {string}
             */
            distance?: "km" | "mi";
            /**
             * Power
             * @default hp
             * @enum {string}
             */
            power?: "kW" | "hp";
            /**
             * Torque
             * @default lbFt
             * @enum {string}
             */
            torque?: "Nm" | "lbFt";
            /**
             * Pressure
             * @default psi
             * @enum {string}
             */
            pressure?: "kPa" | "psi" | "bar";
            /**
             * Temperature
             * @default celsius
             * @enum {string}
             */
            temperature?: "celsius" | "fahrenheit";
        };
        /** ErasureResponse */
        ErasureResponse: {
            /** Dataepoch */
            dataEpoch: number;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Details */
            details?: {
                [key: string]: unknown;
            } | null;
        };
        /** GarageResponse */
        GarageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Address */
            address: string;
            /** City */
            city: string;
            /** Phone */
            phone: string;
            /** Timezone */
            timeZone: string;
            /**
             * Slots
             * @description Free slots in ascending order, each in the garage's local time and UTC offset.
             */
            slots: string[];
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /** InstallPeriod */
        InstallPeriod: {
            /** Installedat */
            installedAt?: string | null;
            /** Installedodokm */
            installedOdoKm?: number | null;
            /** Removedat */
            removedAt?: string | null;
            /** Removedodokm */
            removedOdoKm?: number | null;
        };
        /** LapData */
        LapData: {
            /** Createdat */
            createdAt?: string | null;
            /** Vehicleid */
            vehicleId: string;
            /** Trackid */
            trackId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Timems */
            timeMs: number;
            /**
             * Conditions
             * @enum {string}
             */
            conditions: "dry" | "damp" | "wet";
            /** Airtempc */
            airTempC?: number | null;
            /**
             * Tire
             * @default
             */
            tire?: string;
            /** Pressureskpa */
            pressuresKpa?: number[] | null;
            /**
             * Notes
             * @default
             */
            notes?: string;
            /** Importid */
            importId?: string | null;
        };
        /** LocalizedNames */
        LocalizedNames: {
            /** En */
            en: string;
            /** Fr */
            fr: string;
        };
        /** LoginRequest */
        LoginRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /** Locale */
            locale?: ("en" | "fr") | null;
        };
        /** OrderItemRequest */
        OrderItemRequest: {
            /**
             * Partid
             * Format: uuid
             */
            partId: string;
            /** Quantity */
            quantity: number;
            /**
             * Pricecents
             * @description The unit price that the customer saw.
             */
            priceCents: number;
        };
        /** OrderItemResponse */
        OrderItemResponse: {
            /**
             * Partid
             * Format: uuid
             */
            partId: string;
            /** Sku */
            sku: string;
            /** Nameen */
            nameEn: string;
            /** Namefr */
            nameFr: string;
            /** Pricecents */
            priceCents: number;
            /** Quantity */
            quantity: number;
            /**
             * System
             * @enum {string}
             */
            system: "Engine" | "Exhaust" | "Drivetrain" | "Braking" | "Suspension" | "Chassis";
            /** Imageurl */
            imageUrl: string | null;
        };
        /** OrderPage */
        OrderPage: {
            /** Items */
            items: components["schemas"]["OrderResponse"][];
            /** Nextcursor */
            nextCursor: number | null;
        };
        /** OrderRequest */
        OrderRequest: {
            /** Idempotencykey */
            idempotencyKey: string;
            /** Vehicleid */
            vehicleId: string;
            /** Items */
            items: components["schemas"]["OrderItemRequest"][];
            shippingAddress: components["schemas"]["ShippingAddress-Input"];
            /**
             * Totalcents
             * @description The total that the customer saw.
             */
            totalCents: number;
            /**
             * Paymentmethod
             * @enum {string}
             */
            paymentMethod: "apple_pay" | "instalments";
            /** Paymenttoken */
            paymentToken?: string | null;
            /**
             * Locale
             * @default en
             * @enum {string}
             */
            locale?: "en" | "fr";
        };
        /** OrderResponse */
        OrderResponse: {
            /** Subtotalcents */
            subtotalCents: number;
            /** Shippingcents */
            shippingCents: number;
            /** Taxes */
            taxes: components["schemas"]["TaxLine"][];
            /** Totalcents */
            totalCents: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: number;
            /** Idempotencykey */
            idempotencyKey: string;
            /**
             * Status
             * @enum {string}
             */
            status: "pending" | "paid" | "failed" | "refunded";
            /** Failurereason */
            failureReason: ("declined" | "cancelled" | "expired" | "gateway_unreachable") | null;
            /** Isrefundpending */
            isRefundPending: boolean;
            /**
             * Paymentmethod
             * @enum {string}
             */
            paymentMethod: "apple_pay" | "instalments";
            /**
             * Approvalurl
             * @description Set while instalments await approval.
             */
            approvalUrl: string | null;
            /** Vehicleid */
            vehicleId: string;
            /** Vehiclename */
            vehicleName: string;
            /** Items */
            items: components["schemas"]["OrderItemResponse"][];
            shippingAddress: components["schemas"]["ShippingAddress-Output"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Paidat */
            paidAt: string | null;
            /** Refundedat */
            refundedAt: string | null;
        };
        /** PartOffer */
        PartOffer: {
            /**
             * Partid
             * Format: uuid
             */
            partId: string;
            /** Pricecents */
            priceCents: number;
            /** Stockqty */
            stockQty: number;
            /** Fitsvehicle */
            fitsVehicle: boolean;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Locale */
            locale?: ("en" | "fr") | null;
        };
        /** PreviousExchange */
        PreviousExchange: {
            /** Question */
            question: string;
            /** Partids */
            partIds?: string[];
        };
        /** PullResponse */
        PullResponse: {
            /** Records */
            records: components["schemas"]["SyncRecord"][];
            /** Cursor */
            cursor: string;
            /**
             * Wasserverrestored
             * @description `since` predates a restore from a backup, so the pull has started over. The client should push the records that it holds in a newer version.
             */
            wasServerRestored: boolean;
            /** Hasmore */
            hasMore: boolean;
            /**
             * Remainingcount
             * @description The number of records after this page. Null with `countRemaining=false`.
             */
            remainingCount: number | null;
            /** Dataepoch */
            dataEpoch: number;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** PushRequest */
        PushRequest: {
            /** Records */
            records: {
                /**
                 * Type
                 * @enum {string}
                 */
                type: "vehicle" | "buildPart" | "track" | "lap" | "serviceEntry" | "booking";
                /** Id */
                id: string;
                /**
                 * Updatedat
                 * Format: date-time
                 */
                updatedAt: string;
                /** Deletedat */
                deletedAt?: string | null;
                /** Data */
                data?: {
                    [key: string]: unknown;
                } | null;
            }[];
            /** Dataepoch */
            dataEpoch?: number | null;
            /** Cursor */
            cursor?: string | null;
        };
        /** PushResponse */
        PushResponse: {
            /**
             * Results
             * @description In the order of the request.
             */
            results: components["schemas"]["PushResult"][];
            /** Missingattachmentids */
            missingAttachmentIds: string[];
            /**
             * Cursor
             * @description The request's cursor, advanced past this push. Null if a pull is needed.
             */
            cursor: string | null;
            /** @description For concurrent pushes: a client whose cursor is `start` can advance to `end`. */
            skippableRange: components["schemas"]["CursorRange"] | null;
            /** Dataepoch */
            dataEpoch: number;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /**
         * PushResult
         * @description `updatedAt` is the stored time. `record` is the stored record, for the client to adopt.
         */
        PushResult: {
            /** Type */
            type: string;
            /** Id */
            id: string;
            /**
             * Status
             * @enum {string}
             */
            status: "applied" | "superseded" | "conflict" | "invalid";
            /** Updatedat */
            updatedAt: string | null;
            /** Code */
            code: ("record_deleted" | "vehicle_deleted" | "data_erased" | "invalid_record" | "read_only_record" | "record_limit_reached") | null;
            /**
             * Field
             * @description The first invalid field.
             */
            field: string | null;
            record: components["schemas"]["SyncRecord"] | null;
        };
        /** Quote */
        Quote: {
            /**
             * Offers
             * @description A discontinued or unknown part has no offer.
             */
            offers: components["schemas"]["PartOffer"][];
            /** @description Null when the request has no province. */
            totals: components["schemas"]["Totals"] | null;
            /** Freeshippingminimumcents */
            freeShippingMinimumCents: number;
            /** Ischeckoutavailable */
            isCheckoutAvailable: boolean;
        };
        /** QuoteItem */
        QuoteItem: {
            /**
             * Partid
             * Format: uuid
             */
            partId: string;
            /** Quantity */
            quantity: number;
        };
        /** QuoteRequest */
        QuoteRequest: {
            /** Items */
            items: components["schemas"]["QuoteItem"][];
            /** Fitmentkey */
            fitmentKey?: string | null;
            /** Province */
            province?: ("AB" | "BC" | "MB" | "NB" | "NL" | "NS" | "NT" | "NU" | "ON" | "PE" | "QC" | "SK" | "YT") | null;
        };
        /** RefreshTokenRequest */
        RefreshTokenRequest: {
            /** Refreshtoken */
            refreshToken: string;
        };
        /** RegisterRequest */
        RegisterRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /** Locale */
            locale?: ("en" | "fr") | null;
        };
        /** ServiceEntryData */
        ServiceEntryData: {
            /** Createdat */
            createdAt?: string | null;
            /** Vehicleid */
            vehicleId: string;
            /**
             * Type
             * @enum {string}
             */
            type: "oil" | "brakes" | "tires" | "inspection" | "repair" | "other";
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Odometerkm */
            odometerKm?: number | null;
            /** Costcents */
            costCents?: number | null;
            /**
             * Shop
             * @default
             */
            shop?: string;
            /**
             * Notes
             * @default
             */
            notes?: string;
            /** Attachmenturi */
            attachmentUri?: string | null;
            /** Attachmentremotepath */
            attachmentRemotePath?: string | null;
            /** Importid */
            importId?: string | null;
        };
        /** ServiceInterval */
        ServiceInterval: {
            /** Distancekm */
            distanceKm?: number | null;
            /** Months */
            months?: number | null;
        };
        /**
         * ServiceReminder
         * @description Has the more urgent of the two limits.
         */
        ServiceReminder: {
            /**
             * Type
             * @enum {string}
             */
            type: "oil" | "brakes" | "tires" | "inspection" | "repair" | "other";
            /** Isoverdue */
            isOverdue: boolean;
            /** Remainingkm */
            remainingKm?: number | null;
            /** Duedate */
            dueDate?: string | null;
            /**
             * Lastdate
             * Format: date
             */
            lastDate: string;
            /** Lastodometerkm */
            lastOdometerKm?: number | null;
        };
        /** ShippingAddress */
        "ShippingAddress-Input": {
            /** Name */
            name: string;
            /** Line1 */
            line1: string;
            /**
             * Line2
             * @default
             */
            line2?: string;
            /** City */
            city: string;
            /**
             * Province
             * @enum {string}
             */
            province: "AB" | "BC" | "MB" | "NB" | "NL" | "NS" | "NT" | "NU" | "ON" | "PE" | "QC" | "SK" | "YT";
            /** Postalcode */
            postalCode: string;
        };
        /** ShippingAddress */
        "ShippingAddress-Output": {
            /** Name */
            name: string;
            /** Line1 */
            line1: string;
            /**
             * Line2
             * @default
             */
            line2: string;
            /** City */
            city: string;
            /**
             * Province
             * @enum {string}
             */
            province: "AB" | "BC" | "MB" | "NB" | "NL" | "NS" | "NT" | "NU" | "ON" | "PE" | "QC" | "SK" | "YT";
            /** Postalcode */
            postalCode: string;
        };
        /**
         * SyncRecord
         * @description A record, or its tombstone when `deletedAt` is set. `type` selects the schema of `data`.
         */
        SyncRecord: {
            /**
             * Type
             * @enum {string}
             */
            type: "vehicle" | "buildPart" | "track" | "lap" | "serviceEntry" | "booking";
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Data */
            data: {
                [key: string]: unknown;
            } | null;
        };
        /** TaxLine */
        TaxLine: {
            /**
             * Code
             * @enum {string}
             */
            code: "GST" | "HST" | "PST" | "QST" | "RST";
            /** Ratepercent */
            ratePercent: number;
            /** Amountcents */
            amountCents: number;
        };
        /** TokenResponse */
        TokenResponse: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Email */
            email: string;
            /** Dataepoch */
            dataEpoch: number;
        };
        /** Totals */
        Totals: {
            /** Subtotalcents */
            subtotalCents: number;
            /** Shippingcents */
            shippingCents: number;
            /** Taxes */
            taxes: components["schemas"]["TaxLine"][];
            /** Totalcents */
            totalCents: number;
        };
        /** TrackData */
        TrackData: {
            /** Name */
            name: string;
            /** Lengthkm */
            lengthKm?: number | null;
            /**
             * Builtin
             * @default false
             */
            builtIn?: boolean;
        };
        /**
         * TrackDay
         * @description The laps of one date, track and conditions.
         */
        TrackDay: {
            /** Trackname */
            trackName: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Conditions
             * @enum {string}
             */
            conditions: "dry" | "damp" | "wet";
            /** Bestlapms */
            bestLapMs: number;
            /** Lapcount */
            lapCount: number;
        };
        /** TrackSummary */
        TrackSummary: {
            /** Trackname */
            trackName: string;
            /** Trackaliases */
            trackAliases?: string[];
            bestLap: components["schemas"]["BestLap"];
            /** Averagelapms */
            averageLapMs: number;
            /** Lapcount */
            lapCount: number;
        };
        /** VehicleData */
        VehicleData: {
            /** Createdat */
            createdAt?: string | null;
            /** Vin */
            vin?: string | null;
            /** Year */
            year: number;
            /**
             * Make
             * @enum {string}
             */
            make: "Audi" | "BMW" | "Mercedes-Benz" | "Porsche" | "Volkswagen";
            /** Model */
            model: string;
            /**
             * Trim
             * @default
             */
            trim?: string;
            /** Fitmentkey */
            fitmentKey?: string | null;
            /** Stockpowerkw */
            stockPowerKw: number;
            /** Stocktorquenm */
            stockTorqueNm: number;
            /** Photouri */
            photoUri?: string | null;
            /**
             * Odometerkm
             * @default 0
             */
            odometerKm?: number;
            /** Generation */
            generation?: string | null;
            /**
             * Bodystyle
             * @default sedan
             * @enum {string}
             */
            bodyStyle?: "coupe" | "hatchback" | "sedan" | "sports" | "suv" | "wagon";
            /**
             * Paintcolor
             * @default #9AA0AA
             */
            paintColor?: string;
            /** Serviceintervals */
            serviceIntervals?: {
                [key: string]: components["schemas"]["ServiceInterval"];
            };
        };
        /** VehicleTrim */
        VehicleTrim: {
            /**
             * Make
             * @enum {string}
             */
            make: "Audi" | "BMW" | "Mercedes-Benz" | "Porsche" | "Volkswagen";
            /** Model */
            model: string;
            /** Trim */
            trim: string;
            /** Displayname */
            displayName: string;
            /** Generation */
            generation: string;
            /** Yearfrom */
            yearFrom: number;
            /** Yearto */
            yearTo: number;
            /**
             * Bodystyle
             * @enum {string}
             */
            bodyStyle: "coupe" | "hatchback" | "sedan" | "sports" | "suv" | "wagon";
            /**
             * Bodytype
             * @enum {string}
             */
            bodyType: "sedan" | "coupe" | "convertible" | "targa" | "hatchback" | "liftback" | "wagon" | "suv" | "suv_coupe" | "van";
            /**
             * Drivetype
             * @enum {string}
             */
            driveType: "FWD" | "RWD" | "AWD";
            /**
             * Transmission
             * @enum {string}
             */
            transmission: "manual" | "automatic" | "dual_clutch";
            /** Fitmentkey */
            fitmentKey: string;
            /** Stockpowerkw */
            stockPowerKw: number;
            /** Stocktorquenm */
            stockTorqueNm: number;
            /** Enginecode */
            engineCode: string;
            /** Displacementl */
            displacementL: number | null;
            /** Cylindercount */
            cylinderCount: number | null;
            /**
             * Aspiration
             * @enum {string}
             */
            aspiration: "natural" | "turbo" | "supercharged" | "electric";
            /**
             * Fuel
             * @enum {string}
             */
            fuel: "gasoline" | "diesel" | "hybrid" | "electric";
            /** Isperformancemodel */
            isPerformanceModel: boolean;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    registerAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegisterRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refreshTokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccountData: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErasureResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pullRecords: {
        parameters: {
            query?: {
                /** @description The previous cursor. */
                since?: string;
                /** @description Counting reads every remaining record. */
                countRemaining?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pushRecords: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    downloadAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                attachment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                    "image/png": unknown;
                    "image/webp": unknown;
                    "image/heic": unknown;
                    "application/pdf": unknown;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadAttachment: {
        parameters: {
            query?: {
                dataEpoch?: number | null;
            };
            header?: never;
            path: {
                attachment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_uploadAttachment"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttachmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listVehicleTrims: {
        parameters: {
            query?: never;
            header?: {
                "if-none-match"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleTrim"][];
                };
            };
            /** @description The table still has the ETag sent in If-None-Match */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decodeVin: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                vin: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DecodedVinResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listCatalogParts: {
        parameters: {
            query: {
                fitmentKey: string;
                q?: string;
                system?: ("Engine" | "Exhaust" | "Drivetrain" | "Braking" | "Suspension" | "Chassis") | null;
                inStock?: boolean;
                sort?: "score_gain" | "power_gain" | "price_ascending" | "price_descending";
                locale?: "en" | "fr";
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogPage"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getCatalogPart: {
        parameters: {
            query?: {
                locale?: "en" | "fr";
            };
            header?: never;
            path: {
                part_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogItem"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    quoteOrder: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuoteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listOrders: {
        parameters: {
            query?: {
                cursor?: number | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderPage"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    placeOrder: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getOrderByKey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                idempotency_key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listGarages: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GarageResponse"][];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestBooking: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    askAssistant: {
        parameters: {
            query?: never;
            header?: {
                "x-installation-id"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssistantRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssistantResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A dependency is unavailable */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
