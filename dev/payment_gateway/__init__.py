"""Stand-in for the retailer's payment gateway. It implements the contract in docs/payments.md."""
